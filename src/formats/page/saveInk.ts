import { colord } from 'colord';
import type { LogoItem, Scene, SceneItem } from '../../types/scene';

const PAPER = '#ffffff';
const INK = '#000000';
// For a sign whose own background is too light to be the plate.
const GREY_PLATE = '#808080';
const PLATE_PADDING = 0.1;
// Pale enough for black letters, and dark enough to show on paper.
const SHAPE_LIGHTNESS = 88;

const tintOf = (colour: string) =>
  colord({ ...colord(colour).toHsl(), l: SHAPE_LIGHTNESS }).toHex();

/** The plate takes the logo's box, so it stays clear of the text and the edge. */
function onPlate(logo: LogoItem, colour: string): SceneItem[] {
  const { layerId, box } = logo;
  const [padX, padY] = [box.width * PLATE_PADDING, box.height * PLATE_PADDING];
  const cornerRadius = Math.min(padX, padY);
  const inner = {
    x: box.x + padX,
    y: box.y + padY,
    width: box.width - 2 * padX,
    height: box.height - 2 * padY,
  };
  return [
    { kind: 'shape', shape: 'rectangle', layerId, colour, box, cornerRadius },
    { ...logo, box: inner },
  ];
}

/** The scene as dark on white. Logos keep their colours, so a pale one gets a dark plate. */
export function saveInk(scene: Scene, paleLogoIds: ReadonlySet<string>): Scene {
  const ground = colord(scene.background);
  // A logo's own light plate is a shape on the same layer.
  const isLightPlated = (item: SceneItem) =>
    scene.items.some(other => other !== item && other.layerId === item.layerId);
  const items = scene.items.flatMap((item): SceneItem | SceneItem[] => {
    if (item.kind === 'text') return { ...item, colour: INK };
    if (item.kind === 'logo') {
      if (!paleLogoIds.has(item.logoId) || isLightPlated(item)) return item;
      return onPlate(item, ground.isDark() ? scene.background : GREY_PLATE);
    }
    const isBlank = isLightPlated(item) || ground.isEqual(item.colour);
    return { ...item, colour: isBlank ? PAPER : tintOf(item.colour) };
  });
  return { ...scene, background: PAPER, items };
}
