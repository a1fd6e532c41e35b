import type { Box, Frame } from '../types/scene';
import type { Layer, Sign } from '../types/sign';
import { fitDetail, nameWithDetail, type Placed } from './arrangeDetail';
import { logoWithName, stackLogos } from './arrangeLogos';
import { contain, inset, twoRows, union } from './boxes';
import { footprintOf, holdsDetail, logoOf, type Materials } from './content';
import { pickedFamily } from './families';
import { frameOf, roomOf, safeAreaOf, shortSideOf } from './frames';
import { textColourOf } from './looks';
import { newLayer } from './newLayer';
import { drawsName } from './newSign';
import { logoSlotCount } from './templates';

type Arrangement = (sign: Sign, frame: Frame, materials: Materials) => Placed[];

interface Slot {
  layer: Layer;
  aspect: number;
}

const LOGO_ROLES = ['logo1', 'logo2'] as const;
// Logos with no name beside them get this much more margin.
const LOGO_MARGIN = 0.04;

const layerFor = (
  sign: Sign,
  role: NonNullable<Layer['role']>,
  kind: Layer['kind'],
) =>
  newLayer(role, {
    role,
    kind,
    fontFamily: pickedFamily(sign.fontFamily),
    colour: textColourOf(sign),
  });

/** The template's logos. An empty slot takes room only as a placeholder. */
function slotsOf(sign: Sign, { logos, placeholder }: Materials): Slot[] {
  const count = logoSlotCount(sign);
  const empty = { width: drawsName(sign) ? 1 : 1.5 * count, height: 1 };
  return LOGO_ROLES.slice(0, count).flatMap(role => {
    const layer = layerFor(sign, role, 'logo');
    const logo = logoOf(sign, layer, logos);
    const { width, height } = logo ? footprintOf(sign, logo) : empty;
    return logo || placeholder ? [{ layer, aspect: width / height }] : [];
  });
}

const placeSlot = ({ layer, aspect }: Slot, box: Box): Placed => ({
  layer,
  box: contain({ width: aspect, height: 1 }, box),
});

const nameTemplate: Arrangement = (sign, frame, materials) => {
  const layer = layerFor(sign, 'name', 'text');
  const textIn = (box: Box) =>
    nameWithDetail(sign, { layer, box }, frame, materials);
  const [slot] = slotsOf(sign, materials);
  if (!slot) return textIn(roomOf(frame));
  const [box, rest] = logoWithName(roomOf(frame), slot.aspect);
  return [...textIn(rest), placeSlot(slot, box)];
};

const logoTemplate: Arrangement = (sign, frame, materials) => {
  const room = inset(roomOf(frame), LOGO_MARGIN * shortSideOf(frame));
  const slots = slotsOf(sign, materials);
  const aspects = slots.map(({ aspect }) => aspect);
  const logosIn = (box: Box) => {
    const boxes = stackLogos(box, aspects);
    return slots.map((slot, at) => placeSlot(slot, boxes[at] ?? box));
  };
  const caption = { layer: layerFor(sign, 'detail', 'text'), box: room };
  const detail = fitDetail(sign, caption, frame, materials);
  if (!detail) return logosIn(room);
  if (!slots.length) return [{ layer: detail.layer, box: room }];
  const above = { ...room, height: room.height - detail.gap - detail.height };
  const { height } = union(stackLogos(above, aspects));
  const [upper, box] = twoRows(room, height, detail.gap, detail.height);
  return [{ layer: detail.layer, box }, ...logosIn(upper)];
};

/** Layers span the safe area, but a shape at its edge runs on to the frame's. */
function boxOf({ kind, x, y, w, h }: Layer, frame: Frame): Box {
  const area = safeAreaOf(frame);
  const along =
    (origin: number, side: 'width' | 'height') => (share: number) => {
      if (kind === 'shape' && share < 0.001) return 0;
      if (kind === 'shape' && share > 0.999) return frame[side];
      return origin + Math.min(share, 1) * area[side];
    };
  const across = along(area.x, 'width');
  const down = along(area.y, 'height');
  return {
    x: across(x),
    y: down(y),
    width: across(x + w) - across(x),
    height: down(y + h) - down(y),
  };
}

const ownLayers: Arrangement = (sign, frame, materials) =>
  [...sign.layers]
    .sort((a, b) => a.z - b.z)
    .flatMap(layer => {
      const placed = { layer, box: boxOf(layer, frame) };
      return layer.kind === 'text' && holdsDetail(sign, layer)
        ? nameWithDetail(sign, placed, frame, materials)
        : [placed];
    });

/** A sign's layers, from back to front, each with its place on the frame. */
export const arrange: Arrangement = (sign, ...rest) => {
  if (sign.templateId === 'custom') return ownLayers(sign, ...rest);
  return (drawsName(sign) ? nameTemplate : logoTemplate)(sign, ...rest);
};

/** The sign's own layers, or its template frozen as the preview shows it. */
export function layersOf(sign: Sign, materials: Materials): Layer[] {
  if (sign.templateId === 'custom') return sign.layers;
  const frame = frameOf(sign);
  return arrange(sign, frame, { ...materials, placeholder: true }).map(
    ({ layer, box }, z) => ({
      ...layer,
      x: box.x / frame.width,
      y: box.y / frame.height,
      w: box.width / frame.width,
      h: box.height / frame.height,
      fontSize: layer.fontSize === 'auto' ? 'auto' : Math.ceil(layer.fontSize),
      z,
    }),
  );
}
