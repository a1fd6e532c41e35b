const STEPS = [0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

function* pointsOn(commands) {
  let pen;
  for (const { command, args } of commands) {
    if (command === 'quadraticCurveTo') {
      const at = (t, axis) =>
        (1 - t) ** 2 * pen[axis] +
        2 * t * (1 - t) * args[axis] +
        t ** 2 * args[axis + 2];
      yield* STEPS.map(t => [at(t, 0), at(t, 1)]);
    } else if (args.length) yield args;
    pen = args.slice(-2);
  }
}

/** The edges of a line's ink, found by walking its outlines, not from its boxes. */
export function inkOf(line) {
  const ink = {
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
  };
  for (const { glyph, x, y, size } of line.glyphs) {
    const scale = size / glyph.unitsPerEm;
    for (const { commands } of glyph.parts) {
      for (const [across, up] of pointsOn(commands)) {
        const [px, py] = [x + across * scale, y - up * scale];
        if (px < ink.left) ink.left = px;
        if (px > ink.right) ink.right = px;
        if (py < ink.top) ink.top = py;
        if (py > ink.bottom) ink.bottom = py;
      }
    }
  }
  return ink;
}

export const edgesOf = ({ x, y, width, height }) => ({
  left: x,
  right: x + width,
  top: y,
  bottom: y + height,
});

/** How far ink stays inside the safe area and its 4% margin, at the least. */
export function clearance(ink, { width, height, insets }) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  const nearest = Math.min(
    ink.left - left,
    width - right - ink.right,
    ink.top - top,
    height - bottom - ink.bottom,
  );
  return (
    Math.round((nearest - 0.04 * Math.min(width, height)) * 1000) / 1000 + 0
  );
}
