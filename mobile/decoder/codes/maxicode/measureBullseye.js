import { directionAt } from '../pixels/frames.js';
import { greyAt } from '../pixels/images.js';
import { findStripes, smoothed } from '../pixels/lines.js';
import { contrastOf, meanOf, spreadBetween } from '../pixels/numbers.js';

/** Three dark rings, and the two gaps between them. */
export const RING_STRIPES = 5;
const MOST_UNEVEN = 1.4;
/** A ray is longer than the radius, because a bullseye seen from the side is an oval. */
const RAY = { radii: 1.9, greys: 64, smoothing: 2, stepPerContrast: 0.5 };
const RAY_ANGLES = spreadBetween(0, 2 * Math.PI, 24);
const FEWEST_RAYS = 16;
/** How far the rings may be from a clean oval, as a share of their radius. */
const MOST_WOBBLE = 0.07;

/** Whether the three dark stripes from `first` on are evenly spaced. */
export function areRings(stripes, first) {
  const inner = stripes[first + 2] - stripes[first];
  const outer = stripes[first + 4] - stripes[first + 2];
  return Math.max(inner, outer) <= MOST_UNEVEN * Math.min(inner, outer);
}

/**
 * Checks, with rays in all directions, that there are rings around a point.
 *
 * @returns null, or their `centre` and the vectors `across` and `down` from there to the gap inside
 *   the outer ring, stretched and slanted as the rings are
 */
export function measureBullseye(image, point, roughRadius) {
  const reach = roughRadius * RAY.radii;
  const below = radiusAlong(image, point, Math.PI / 2, reach);
  const above = below && radiusAlong(image, point, -Math.PI / 2, reach);
  if (!above || Math.max(above, below) > MOST_UNEVEN * Math.min(above, below)) return null;

  const middle = { x: point.x, y: point.y + (below - above) / 2 };
  const rays = RAY_ANGLES.map((angle) => radiusAlong(image, middle, angle, reach));
  const clear = rays.filter(Boolean);
  if (clear.length < FEWEST_RAYS) return null;
  const opposite = (index) => rays.at(index - rays.length / 2);
  return ovalAround(
    middle,
    rays.map((radius, index) => radius ?? opposite(index) ?? meanOf(clear)),
  );
}

/** How far the gap inside the outer ring is from `start`. Null when the way crosses no rings. */
function radiusAlong(image, start, angle, reach) {
  const { x, y } = directionAt(angle);
  const step = reach / RAY.greys;
  const ray = new Float32Array(RAY.greys);
  for (let at = 0; at < ray.length; at += 1) {
    ray[at] = greyAt(image, start.x + x * at * step, start.y + y * at * step);
  }
  const stripes = findStripes(smoothed(ray, RAY.smoothing), contrastOf(ray) * RAY.stepPerContrast);
  if (stripes.length <= RING_STRIPES || !areRings(stripes, 1)) return null;
  const [centre, innerRing, , middleRing, gap, outerRing] = stripes;
  return ray[centre] > ray[innerRing] ? ((middleRing + gap + outerRing) / 3) * step : null;
}

/** Radii that swell once in a turn show that `middle` is off centre, and twice show a stretch. */
function ovalAround(middle, radii) {
  const swell = (wave, perTurn) =>
    2 * meanOf(radii.map((radius, index) => radius * wave(perTurn * RAY_ANGLES[index])));
  const radius = meanOf(radii);
  const shift = { x: swell(Math.cos, 1), y: swell(Math.sin, 1) };
  const stretch = swell(Math.cos, 2);
  const slant = swell(Math.sin, 2);
  const explained = Math.hypot(shift.x, shift.y, stretch, slant) ** 2 / 2;
  if (contrastOf(radii) ** 2 - explained > (MOST_WOBBLE * radius) ** 2) return null;
  return {
    centre: { x: middle.x + shift.x, y: middle.y + shift.y },
    across: { x: radius + stretch, y: slant },
    down: { x: slant, y: radius - stretch },
  };
}
