const INK_LEVEL = 128;
const STEEPEST_TILT = 20;
const TILT_STEP = 0.5;
/** A row belongs to a line of print when it has this share of the fullest row's ink. */
const LINE_SHARE = 0.15;

/**
 * The turn in degrees that levels black print, and the height of its boldest line in pixels.
 * Level lines gather their ink into the fewest rows. Null when there is no print.
 */
export function measurePrint(pixels) {
  const ink = inkIn(pixels);
  if (ink.length === 0) return null;

  let best = { sharpness: 0 };
  for (let angle = -STEEPEST_TILT; angle <= STEEPEST_TILT; angle += TILT_STEP) {
    const rows = inkByRow(ink, angle, pixels);
    const sharpness = rows.reduce((sum, count) => sum + count ** 2, 0);
    if (sharpness > best.sharpness) best = { angle, rows, sharpness };
  }
  return { angle: best.angle, lineHeight: heightOfFullestLine(best.rows) };
}

function inkIn({ data, width, height }) {
  const points = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[(y * width + x) * 4] < INK_LEVEL) points.push({ x, y });
    }
  }
  return points;
}

function inkByRow(ink, angle, { width, height }) {
  const { b: sine, d: cosine } = new DOMMatrix().rotate(angle);
  const rows = new Uint32Array(height + 2 * width);
  for (const { x, y } of ink) rows[Math.round(x * sine + y * cosine) + width] += 1;
  return rows;
}

function heightOfFullestLine(rows) {
  const most = Math.max(...rows);
  let top = rows.indexOf(most);
  let bottom = top;
  while (rows[top - 1] > most * LINE_SHARE) top -= 1;
  while (rows[bottom + 1] > most * LINE_SHARE) bottom += 1;
  return bottom - top + 1;
}
