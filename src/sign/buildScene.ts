import type { Box, Frame, Scene, SceneItem, ShapeItem } from '../types/scene';
import type { Layer, Sign } from '../types/sign';
import { arrange } from './arrange';
import { maxFontSizeOf, type Placed } from './arrangeDetail';
import { contain, inset } from './boxes';
import {
  footprintOf,
  isBlank,
  LOGO_PLACEHOLDER,
  logoOf,
  paragraphOf,
  paragraphsOf,
  type Materials,
} from './content';
import { shortSideOf } from './frames';
import { PLATE_COLOUR, tintOf } from './looks';
import { newLayer } from './newLayer';
import { layOutText } from './text/layOutText';

type Job = Materials & { sign: Sign; frame: Frame };
type Draw = (placed: Placed, job: Job) => SceneItem[];

const GREYED = 0.5;
const FAINT = 0.16;
const ROUNDING = 0.12;

const plate = (layer: Layer, box: Box, colour: string): ShapeItem => ({
  kind: 'shape',
  layerId: layer.id,
  shape: 'rectangle',
  colour,
  box,
  cornerRadius: ROUNDING * shortSideOf(box),
});

const shape: Draw = ({ layer, box }) => [
  { ...plate(layer, box, layer.colour), shape: layer.shape, cornerRadius: 0 },
];

const text: Draw = ({ layer, box }, { sign, frame, fonts, placeholder }) => {
  const laidOut = layOutText(
    paragraphOf(sign, layer, placeholder),
    { box, align: layer.align, maxFontSize: maxFontSizeOf(layer, frame) },
    fonts,
  );
  const isGreyed = layer.role === 'name' && isBlank(sign.nameText);
  const colour = isGreyed ? tintOf(sign, GREYED) : layer.colour;
  return laidOut
    ? [{ kind: 'text', layerId: layer.id, colour, ...laidOut }]
    : [];
};

const emptySlot: Draw = ({ layer, box }, job) => {
  const { sign } = job;
  const word = newLayer(layer.id, {
    text: LOGO_PLACEHOLDER,
    fontFamily: sign.fontFamily,
    colour: tintOf(sign, GREYED),
  });
  return [
    plate(layer, box, tintOf(sign, FAINT)),
    ...text({ layer: word, box: inset(box, 0.22 * shortSideOf(box)) }, job),
  ];
};

const logo: Draw = (placed, job) => {
  const { layer } = placed;
  const found = logoOf(job.sign, layer, job.logos);
  if (!found) return job.placeholder ? emptySlot(placed, job) : [];
  const footprint = footprintOf(job.sign, found);
  const outer = contain(footprint, placed.box, layer.align);
  const box = inset(outer, (footprint.padding * outer.width) / footprint.width);
  return [
    ...(job.sign.logoPlate ? [plate(layer, outer, PLATE_COLOUR)] : []),
    {
      kind: 'logo',
      layerId: layer.id,
      logoId: found.id,
      path: found.fileUri,
      box,
    },
  ];
};

const DRAW = { text, logo, shape };

function labelOf(items: SceneItem[], { sign, logos }: Job): string {
  const texts = paragraphsOf(sign).map(paragraph => paragraph.text.trim());
  const logoNames = items.flatMap(item =>
    item.kind === 'logo' ? (logos[item.logoId]?.name ?? []) : [],
  );
  return texts.join(', ') || logoNames.join(', ') || 'Empty sign';
}

/** Lays a sign out on a frame. The fonts for its paragraphs must be loaded. */
export function buildScene(
  sign: Sign,
  frame: Frame,
  materials: Materials,
): Scene {
  const job = { ...materials, sign, frame };
  const items = arrange(sign, frame, materials)
    .filter(({ box }) => box.width > 0 && box.height > 0)
    .flatMap(placed => DRAW[placed.layer.kind](placed, job));
  return {
    width: frame.width,
    height: frame.height,
    background: sign.background,
    label: labelOf(items, job),
    items,
  };
}
