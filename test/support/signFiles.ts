import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { PNG } from 'pngjs';

export const aPng = (width = 3, height = 2) =>
  new Uint8Array(PNG.sync.write(new PNG({ width, height })));

export const itemsOf = ({ signs = [], decks = [], logos = [] }) =>
  Object.entries({ sign: signs, deck: decks, logo: logos }).flatMap(
    ([type, records]) => records.map(data => ({ type, data })),
  );

/** A sign file as another program would write it, with another zip library. */
export const foreignFile = (records, entries = {}, options = {}) =>
  zipSync(
    {
      'manifest.json': strToU8(
        JSON.stringify({ version: 1, items: itemsOf(records) }),
      ),
      ...entries,
    },
    { mtime: '2027-01-05', ...options },
  );

export function unzipped(bytes) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries['manifest.json']);
  return { entries, text, manifest: JSON.parse(text) };
}

/** A library with each id replaced by what it names, to compare across imports. */
export function withoutIds({ signs, decks, logos }, pngAt = () => null) {
  const find = (records, id) => records.find(record => record.id === id);
  const logo = ({ id, fileUri, ...rest }) => ({ ...rest, png: pngAt(fileUri) });
  const sign = ({ id, ...rest }) => ({
    ...rest,
    logoIds: rest.logoIds.map(logoId => logo(find(logos, logoId))),
    layers: rest.layers.map(({ id, logoId, ...layer }) => ({
      ...layer,
      logoId: logoId && logo(find(logos, logoId)),
    })),
    madeForDeckId: rest.madeForDeckId && find(decks, rest.madeForDeckId).title,
  });
  const deck = ({ id, signIds, ...rest }) => ({
    ...rest,
    signIds: signIds.map(signId => sign(find(signs, signId))),
  });
  return {
    signs: signs.map(sign),
    decks: decks.map(deck),
    logos: logos.map(logo),
  };
}
