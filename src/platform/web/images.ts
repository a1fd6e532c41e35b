import type { Images } from '../../services/images';
import type { Size } from '../../types/scene';

type Fit = (upright: Size) => Size;

async function encode(image: CanvasImageSource, { width, height }: Size) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

async function rasterToPng(blob: Blob, fit: Fit) {
  const bitmap = await createImageBitmap(blob);
  return encode(bitmap, fit(bitmap)).finally(() => bitmap.close());
}

/** Left to the browser, a view box's proportions are rounded at 300 px. */
async function withFullSize(blob: Blob, fit: Fit) {
  const type = 'image/svg+xml';
  const svg = new DOMParser().parseFromString((await blob.text()).trim(), type);
  const root = svg.documentElement;
  if (!(root instanceof SVGSVGElement) || svg.querySelector('parsererror')) {
    throw new Error('The SVG is not well formed.');
  }
  if (root.viewBox.baseVal?.width) {
    const { width, height } = fit(root.viewBox.baseVal);
    root.setAttribute('width', String(width));
    root.setAttribute('height', String(height));
  }
  return new Blob([new XMLSerializer().serializeToString(root)], { type });
}

/** As an image, an SVG runs no script and requests nothing. */
async function svgToPng(blob: Blob, fit: Fit) {
  const image = new Image();
  image.src = URL.createObjectURL(await withFullSize(blob, fit));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return encode(image, fit(image));
}

export const images: Images = {
  drawsSvg: true,
  toPng(bytes, type, fit) {
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
    return type === 'svg' ? svgToPng(blob, fit) : rasterToPng(blob, fit);
  },
};
