/**
 * A strip is a tilted rectangle: `{ centre, angle, length, height }`, with its angle in radians.
 */

/** Points that spread less than this much further along than across show no direction. */
const SHORTEST_SLANTED = 2;

/** The strip that a cloud of points fills. */
export function stripAround(points) {
  const mean = (measure) => points.reduce((sum, point) => sum + measure(point), 0) / points.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  const xx = mean(({ x }) => (x - centre.x) ** 2);
  const yy = mean(({ y }) => (y - centre.y) ** 2);
  const xy = mean(({ x, y }) => (x - centre.x) * (y - centre.y));
  // The slope of the straight line that fits the points best.
  const angle = xx > yy * SHORTEST_SLANTED ? Math.atan(xy / xx) : 0;

  const placeOf = (point) => placeIn({ centre, angle }, point);
  const distances = points.map((point) => placeOf(point).along).sort((a, b) => a - b);
  const [start, end] = [distances[0], distances.at(-1)];
  const shift = (start + end) / 2;
  return {
    centre: { x: centre.x + shift * Math.cos(angle), y: centre.y + shift * Math.sin(angle) },
    angle,
    length: end - start + 1,
    // On average, the points of a filled strip lie a quarter of its height from its middle.
    height: Math.max(1, 4 * mean((point) => Math.abs(placeOf(point).across))),
  };
}

/** How far a point lies from a strip's centre, along the strip and across it. */
export function placeIn({ centre, angle }, point) {
  const [x, y] = [point.x - centre.x, point.y - centre.y];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { along: x * cosine + y * sine, across: y * cosine - x * sine };
}
