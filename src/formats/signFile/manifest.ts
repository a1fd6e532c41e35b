import { colord, extend } from 'colord';
import colourNames from 'colord/plugins/names';
import { z } from 'zod';
import { LIMITS } from '../../constants/limits';
import { logoIdsOf, newSign } from '../../sign/newSign';
import { deckSchema } from '../../types/deck';
import { colourField, timeField } from '../../types/fields';
import { logoSchema } from '../../types/logo';
import { Refusal } from '../../types/refusal';
import { layerSchema, signSchema } from '../../types/sign';
import type { SignFileContents, SignFileItems } from './contents';
import { checkItemCount, checkItemSize, NEWER_VERSION } from './refusals';

extend([colourNames]);

const VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const logoEntry = (id: string) => `logos/${id}.png`;

// Another program may write colours and times in forms that Hailcard doesn't.
const anyColour = colourField.or(
  z
    .string()
    .refine(text => colord(text).isValid())
    .transform(text => colord(text).alpha(1).toHex()),
);
const anyTime = timeField.or(
  z
    .string()
    .pipe(z.coerce.date())
    .transform(date => date.toISOString())
    .pipe(timeField),
);
const times = { createdAt: anyTime, updatedAt: anyTime };

const signData = signSchema
  .extend({
    ...times,
    background: anyColour,
    layers: z
      .array(layerSchema.extend({ colour: anyColour }))
      .max(LIMITS.layers),
    renamed: z.boolean().optional(),
  })
  .transform(sign => ({
    ...sign,
    // Where the file doesn't say, a title other than the name is the user's own.
    renamed:
      sign.renamed ??
      sign.title !== newSign('', '', { nameText: sign.nameText }).title,
  }));

const itemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sign'), data: signData }),
  z.object({ type: z.literal('deck'), data: deckSchema.extend(times) }),
  z.object({
    type: z.literal('logo'),
    data: logoSchema.extend({ createdAt: anyTime }),
  }),
]);

const versionSchema = z.object({ version: z.number().min(VERSION) });
const outlineSchema = z.object({
  items: z.array(z.unknown()),
  folders: z.array(z.string()).default([]),
});

function checkItemLimits(items: unknown[]) {
  checkItemCount(items.length);
  const encoder = new TextEncoder();
  for (const item of items) {
    checkItemSize(encoder.encode(JSON.stringify(item)).length);
  }
}

function checkNamed(items: { id: string }[], named: string[]) {
  const ids = new Set(items.map(item => item.id));
  if (ids.size < items.length) throw new Error('Two items share an id');
  if (!named.every(id => ids.has(id))) throw new Error('An item is missing');
}

function checkReferences({ signs, decks, logos }: SignFileItems) {
  checkNamed(logos, signs.flatMap(logoIdsOf));
  checkNamed(
    signs,
    decks.flatMap(deck => deck.signIds),
  );
  checkNamed(decks, []);
  for (const deck of decks) checkItemCount(deck.signIds.length);
}

export function parseManifest(text: string): SignFileItems {
  const json: unknown = JSON.parse(text);
  if (versionSchema.parse(json).version > VERSION) {
    throw new Refusal(NEWER_VERSION);
  }
  const { items, folders } = outlineSchema.parse(json);
  checkItemLimits([...items, ...folders]);
  const found: SignFileItems = { signs: [], decks: [], logos: [], folders };
  for (const item of items) {
    const { type, data } = itemSchema.parse(item);
    if (type === 'sign') found.signs.push(data);
    else if (type === 'deck') found.decks.push(data);
    else found.logos.push(data);
  }
  checkReferences(found);
  return found;
}

export function printManifest(found: SignFileContents): string {
  const { signs, decks, logos, folders } = found;
  const items = [
    ...signs.map(data => ({ type: 'sign', data })),
    ...decks.map(data => ({ type: 'deck', data })),
    ...logos.map(({ png: _png, ...logo }) => ({
      type: 'logo',
      data: { ...logo, fileUri: logoEntry(logo.id) },
    })),
  ];
  checkItemLimits([...items, ...folders]);
  checkReferences(found);
  return JSON.stringify({ version: VERSION, items, folders });
}
