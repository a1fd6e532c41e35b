import { PNG } from 'pngjs';

const INK_THRESHOLD = 128;

/** Returns the pixel bounds of each text line in a white-on-black `screenshot`. */
export function measureInk(screenshot) {
  const { width, height, data } = PNG.sync.read(screenshot);
  const ink = { lines: [], left: width, right: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x)] < INK_THRESHOLD) continue;
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x + 1);
      const lastLine = ink.lines.at(-1);
      if (lastLine && lastLine.bottom >= y - 1) lastLine.bottom = y;
      else ink.lines.push({ top: y, bottom: y });
    }
  }
  return ink;
}
