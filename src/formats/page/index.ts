import { colord } from 'colord';
import type { Page, PageSetup } from '../../types/export';
import type { CappedFrame, Frame, Scene, ShapeItem } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { saveInk } from './saveInk';

const MM = 72 / 25.4;
const PAPERS = {
  a4: { long: 842, short: 595, edge: 10 * MM },
  letter: { long: 792, short: 612, edge: 10 * MM },
  wide: { long: 960, short: 540, edge: 0 },
};
// Fixed, and not taken from the deck, so that a card printed later matches too.
const TENT_FONT_SIZE = 72;
// Half of a mark's height lies on each face. Printers lose its outer 4 mm or so.
const FOLD_MARK = { width: 12 * MM, height: 0.5 };

/** What to lay a sign out in, for one page or one face of a tent card. */
export function faceOf(sign: Sign, { paper, layout }: PageSetup): CappedFrame {
  const { long, short, edge } = PAPERS[paper];
  const insets = { top: edge, right: edge, bottom: edge, left: edge };
  if (layout === 'tent') {
    return {
      width: long,
      height: short / 2,
      insets,
      maxFontSize: TENT_FONT_SIZE,
    };
  }
  return sign.orientation === 'portrait'
    ? { width: short, height: long, insets }
    : { width: long, height: short, insets };
}

const foldMarks = ({ width, background }: Scene) =>
  [0, width - FOLD_MARK.width].map((x): ShapeItem => ({
    kind: 'shape',
    shape: 'rectangle',
    layerId: `fold-${x}`,
    colour: colord(background).isDark() ? '#cccccc' : '#555555',
    box: { x, y: 0, ...FOLD_MARK },
    cornerRadius: 0,
  }));

/** Takes a scene that was laid out in `faceOf`'s frame. */
export function pageOf(
  face: Scene,
  setup: PageSetup,
  paleLogoIds: ReadonlySet<string>,
): Page {
  const scene = setup.saveInk ? saveInk(face, paleLogoIds) : face;
  const { width, height, items } = scene;
  if (setup.layout === 'full') return { width, height, scene, isTent: false };
  const marked = { ...scene, items: [...items, ...foldMarks(scene)] };
  return { width, height: 2 * height, scene: marked, isTent: true };
}

export const pictureFrameOf = (sign: Sign): Frame =>
  sign.orientation === 'portrait'
    ? { width: 1080, height: 1920 }
    : { width: 1920, height: 1080 };
