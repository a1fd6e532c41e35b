import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { readSignFile } from '../../src/formats/signFile';
import { backUpLibrary } from '../../src/store/thunks/shareSignFile';
import { Refusal } from '../../src/types/refusal';
import { aDeck, aLogo, aSign } from '../support/records';
import { aPng, foreignFile, unzipped, withoutIds } from '../support/signFiles';
import { aDevice } from './support';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.constantFrom('Ana', 'Ana (2)', ' 﨑 ', '\ud842', '\ufeff', '__proto__'),
);
const colour = fc.stringMatching(/^#([0-9a-fA-F]{3}){1,2}$/);
const share = fc.double({ min: 0, max: 1, noNaN: true });
const time = fc.nat().map(seconds => new Date(seconds * 1000).toISOString());
const oneOf = (...values) => fc.constantFrom(...values);
const ids = (prefix, count) =>
  Array.from({ length: count }, (_, at) => prefix + at);
const someOf = (list, maxLength) =>
  list.length ? fc.array(oneOf(...list), { maxLength }) : fc.constant([]);
const each = (list, fields, make) =>
  fc.tuple(
    ...list.map(id => fc.record(fields).map(values => make(id, values))),
  );

const layerFields = logoIds => ({
  id: oneOf('a', 'b'),
  kind: oneOf('text', 'logo', 'shape'),
  x: share,
  y: share,
  w: share,
  h: share,
  text,
  fontFamily: text,
  bold: fc.boolean(),
  fontSize: oneOf('auto', 0.5, 72),
  colour,
  align: oneOf('left', 'center', 'right'),
  logoId: oneOf(null, ...logoIds),
  z: fc.integer(),
  role: oneOf(null, 'name', 'detail', 'logo1', 'logo2'),
  shape: oneOf('rectangle', 'ellipse'),
});

const signFields = (logoIds, deckIds) => ({
  title: text,
  nameText: text,
  titleText: text,
  detailText: text,
  templateId: oneOf('name', 'logo', 'nameLogo', 'twoLogos', 'custom'),
  titleLang: oneOf('none', 'en', 'de', 'ja', 'custom'),
  logoIds: someOf(logoIds, 2),
  layers: fc.array(fc.record(layerFields(logoIds)), { maxLength: 3 }),
  background: colour,
  textColour: fc.option(colour),
  tags: fc.array(text, { maxLength: 2 }),
  updatedAt: time,
  shownAt: fc.option(time),
  renamed: fc.boolean(),
  madeForDeckId: oneOf(null, ...deckIds),
});

const anyLibrary = fc
  .tuple(fc.nat(4), fc.nat(2), fc.nat(3))
  .chain(([s, d, l]) => {
    const [signIds, deckIds, logoIds] = [
      ids('s', s + 1),
      ids('d', d),
      ids('l', l),
    ];
    const side = fc.integer({ min: 1, max: 9 });
    return fc.record({
      signs: each(signIds, signFields(logoIds, deckIds), aSign),
      decks: each(
        deckIds,
        { title: text, signIds: someOf(signIds, 6) },
        (id, fields) => aDeck(id, [], fields),
      ),
      logos: each(
        logoIds,
        { name: text, folder: fc.option(text), width: side, height: side },
        aLogo,
      ),
      logoFolders: fc
        .uniqueArray(text, { maxLength: 2 })
        .map(names => names.map((name, at) => ({ id: `f${at}`, name }))),
    });
  });

const essenceOf = device => ({
  ...withoutIds(device.library(), device.pngAt),
  folders: device.library().folders,
});

test('any library comes back whole from its back-up, also after a restart', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary, async records => {
      const [old, fresh] = [await aDevice(records), await aDevice()];
      await fresh.receive(await old.send(backUpLibrary()));
      expect(essenceOf(await aDevice({}, fresh.services))).toEqual(
        essenceOf(old),
      );
    }),
    { numRuns: 60 },
  ));

const SAMPLE = {
  signs: [aSign('s', { nameText: 'Ana', logoIds: ['l'], madeForDeckId: 'd' })],
  decks: [aDeck('d', ['s'])],
  logos: [aLogo('l')],
};
const sample = level =>
  foreignFile(SAMPLE, { 'logos/l.png': aPng() }, { level });

test.each([0, 6])(
  'with any byte changed or the end lost, a file zipped at level %i reads the same or is refused',
  async level => {
    const bytes = sample(level);
    const whole = await readSignFile(bytes);
    const place = fc.noBias(fc.nat(bytes.length - 1));
    const mutant = fc.oneof(
      {
        weight: 5,
        arbitrary: fc
          .tuple(place, fc.nat(255))
          .map(([at, byte]) => bytes.slice().fill(byte, at, at + 1)),
      },
      { weight: 1, arbitrary: place.map(at => bytes.slice(0, at)) },
    );
    await fc.assert(
      fc.asyncProperty(mutant, changed =>
        readSignFile(changed).then(
          contents => expect(contents).toEqual(whole),
          error => expect(error).toBeInstanceOf(Refusal),
        ),
      ),
      { numRuns: 500 },
    );
  },
);

test('with any field changed, a file imports whole or not at all', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    oneOf(undefined, 's', ['l'], ['x']),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.nat(2),
      fc.nat(),
      value,
      async (item, field, changed) => {
        const { entries, manifest } = unzipped(sample(0));
        const { data } = manifest.items[item];
        data[Object.keys(data)[field % Object.keys(data).length]] = changed;
        entries['manifest.json'] = strToU8(JSON.stringify(manifest));

        const device = await aDevice();
        const error = await device
          .receive(zipSync(entries))
          .catch(refusal => refusal);
        const { signs, decks, logos } = essenceOf(
          await aDevice({}, device.services),
        );
        if (error) expect(error).toBeInstanceOf(Refusal);
        expect([...signs, ...decks, ...logos]).toHaveLength(error ? 0 : 3);
      },
    ),
    { numRuns: 300 },
  );
});
