import type { Box, Size } from '../types/scene';
import type { Layer, Sign, SignChanges } from '../types/sign';
import { frameOf } from './frames';
import { newLayer } from './newLayer';

const NEW_TEXT: Size = { width: 320, height: 90 };
const NEW_SQUARE: Size = { width: 160, height: 160 };

/** The fields that share an axis, and so add up to 1 at most. */
const PARTNERS = { x: 'w', w: 'x', y: 'h', h: 'y' } as const;

export type PlaceField = keyof typeof PARTNERS;

/** The sign's own text that a layer shows, if it shows one. */
export function fieldOf({ role }: Layer) {
  if (role === 'name') return 'nameText';
  return role === 'detail' ? 'detailText' : undefined;
}

export const asCustom = (layers: Layer[]) =>
  ({ templateId: 'custom', layers }) as const;

export const backToFront = (layers: Layer[]): Layer[] =>
  [...layers].sort((a, b) => a.z - b.z);

const stacked = (layers: Layer[]) =>
  layers.map((layer, z) => (layer.z === z ? layer : { ...layer, z }));

/** Replaces the layer that has this id, or adds it in front. */
export const withLayer = (layers: Layer[], layer: Layer): Layer[] =>
  layers.some(({ id }) => id === layer.id)
    ? layers.map(other => (other.id === layer.id ? layer : other))
    : stacked([...backToFront(layers), layer]);

const movedUpASlot = (layer: Layer): Layer =>
  layer.role === 'logo2' ? { ...layer, role: 'logo1' } : layer;

/** A second line or a logo slot goes with its layer, or it would linger unseen. */
export function withoutLayer(
  sign: Sign,
  layers: Layer[],
  layer: Layer,
): SignChanges {
  const rest = layers.filter(other => other !== layer);
  switch (layer.role) {
    case 'detail':
      return { ...asCustom(rest), detailText: '' };
    case 'logo2':
      return { ...asCustom(rest), logoIds: sign.logoIds.slice(0, 1) };
    case 'logo1':
      return {
        ...asCustom(rest.map(movedUpASlot)),
        logoIds: sign.logoIds.slice(1),
      };
    default:
      return asCustom(rest);
  }
}

export function restacked(layers: Layer[], layer: Layer, by: 1 | -1): Layer[] {
  const order = backToFront(layers);
  const place = order.indexOf(layer);
  order.splice(Math.max(0, place + by), 0, ...order.splice(place, 1));
  return stacked(order);
}

export const boxOn = (canvas: Size, { x, y, w, h }: Layer): Box => ({
  x: x * canvas.width,
  y: y * canvas.height,
  width: w * canvas.width,
  height: h * canvas.height,
});

// A rounding error past 0 or 1 would make the stored sign unreadable.
const share = (part: number, whole: number) =>
  Math.max(0, Math.min(1, Number((part / whole).toFixed(6))));

export const placedAt = (layer: Layer, box: Box, canvas: Size): Layer => ({
  ...layer,
  x: share(box.x, canvas.width),
  y: share(box.y, canvas.height),
  w: share(box.width, canvas.width),
  h: share(box.height, canvas.height),
});

/** A layer to add, in the middle of the sign. */
export function centredLayer(
  sign: Sign,
  id: string,
  fields: Partial<Layer>,
): Layer {
  const frame = frameOf(sign);
  const layer = newLayer(id, fields);
  const size = layer.kind === 'text' ? NEW_TEXT : NEW_SQUARE;
  const x = (frame.width - size.width) / 2;
  const y = (frame.height - size.height) / 2;
  return placedAt(layer, { x, y, ...size }, frame);
}

export const percentRange = (layer: Layer, field: PlaceField) => ({
  least: field === 'w' || field === 'h' ? 1 : 0,
  most: 100 * (1 - layer[PARTNERS[field]]),
});

/** Moves or resizes by whole percents of the sign, and stops at its edges. */
export function nudged(
  layer: Layer,
  field: PlaceField,
  percents: number,
): Layer {
  const { least, most } = percentRange(layer, field);
  const wanted = 100 * layer[field] + percents;
  return {
    ...layer,
    [field]: share(Math.min(most, Math.max(least, wanted)), 100),
  };
}
