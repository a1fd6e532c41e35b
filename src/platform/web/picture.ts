import type { Picture } from '../../services/picture';
import type { LogoItem, ShapeItem, TextItem } from '../../types/scene';
import { files } from './files';

type Canvas = OffscreenCanvasRenderingContext2D;

function drawText(canvas: Canvas, { lines, colour }: TextItem) {
  for (const { glyph, x, y, size } of lines.flatMap(line => line.glyphs)) {
    const scale = size / glyph.unitsPerEm;
    canvas.setTransform(scale, 0, 0, -scale, x, y);
    for (const part of glyph.parts) {
      canvas.fillStyle = part.colour ?? colour;
      canvas.fill(new Path2D(part.svgPath));
    }
  }
  canvas.resetTransform();
}

function drawShape(canvas: Canvas, item: ShapeItem) {
  const { x, y, width, height } = item.box;
  const corner =
    item.shape === 'ellipse'
      ? { x: width / 2, y: height / 2 }
      : item.cornerRadius;
  canvas.fillStyle = item.colour;
  canvas.beginPath();
  canvas.roundRect(x, y, width, height, corner);
  canvas.fill();
}

async function drawLogo(canvas: Canvas, { path, box }: LogoItem) {
  const image = new Image();
  image.src = await files.uri(path);
  await image.decode();
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(image, box.x, box.y, box.width, box.height);
}

export const picture: Picture = {
  async draw({ width, height, background, items }) {
    const surface = new OffscreenCanvas(width, height);
    const canvas = surface.getContext('2d');
    if (!canvas) throw new Error('The browser gave no canvas.');
    canvas.fillStyle = background;
    canvas.fillRect(0, 0, width, height);
    for (const item of items) {
      if (item.kind === 'text') drawText(canvas, item);
      else if (item.kind === 'shape') drawShape(canvas, item);
      else await drawLogo(canvas, item);
    }
    const png = await surface.convertToBlob();
    return new Uint8Array(await png.arrayBuffer());
  },
};
