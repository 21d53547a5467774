import { boxAround } from '../../boxes.js';

// A frame is a rectangle in the picture that may be turned and slanted: its `centre`, and the two
// vectors `across` and `down` along its sides.

export const lengthOf = ({ x, y }) => Math.sqrt(x * x + y * y);
export const times = ({ x, y }, factor) => ({ x: x * factor, y: y * factor });
export const withLength = (vector, length) => times(vector, length / lengthOf(vector));
export const directionAt = (radians) => ({ x: Math.cos(radians), y: Math.sin(radians) });
export const fromTo = (start, end) => ({ x: end.x - start.x, y: end.y - start.y });

/** `x` and `y` are shares of the frame's sides, from -0.5 to 0.5. */
export function pointIn({ centre, across, down }, x, y) {
  return { x: centre.x + across.x * x + down.x * y, y: centre.y + across.y * x + down.y * y };
}

/** The reverse of `pointIn`. */
export function sharesIn({ centre, across, down }, point) {
  const { x, y } = fromTo(centre, point);
  const area = across.x * down.y - across.y * down.x;
  return { x: (x * down.y - y * down.x) / area, y: (y * across.x - x * across.y) / area };
}

export function holds(frame, point) {
  const { x, y } = sharesIn(frame, point);
  return Math.abs(x) <= 0.5 && Math.abs(y) <= 0.5;
}

export function overlap(first, second) {
  return holds(first, second.centre) || holds(second, first.centre);
}

export function boxOf(frame) {
  return boxAround(cornersOf(frame));
}

export function cornersOf(frame) {
  return [-0.5, 0.5].flatMap((y) => [pointIn(frame, -0.5, y), pointIn(frame, 0.5, y)]);
}

export function scaled({ centre, across, down }, factor) {
  return { centre, across: times(across, factor), down: times(down, factor) };
}

export function resized({ centre, across, down }, width, height) {
  return { centre, across: withLength(across, width), down: withLength(down, height) };
}

export function withMargins(frame, atSides, aboveAndBelow) {
  const width = lengthOf(frame.across) + 2 * atSides;
  return resized(frame, width, lengthOf(frame.down) + 2 * aboveAndBelow);
}

/** The frame around `points` whose sides run along two directions of length 1. */
export function frameAround(points, { across, down }, margin) {
  const axes = { centre: points[0], across, down };
  const [low, high] = [
    { x: 0, y: 0 },
    { x: 0, y: 0 },
  ];
  for (const point of points) {
    const { x, y } = sharesIn(axes, point);
    low.x = Math.min(low.x, x);
    low.y = Math.min(low.y, y);
    high.x = Math.max(high.x, x);
    high.y = Math.max(high.y, y);
  }
  return {
    centre: pointIn(axes, (low.x + high.x) / 2, (low.y + high.y) / 2),
    across: times(across, high.x - low.x + 2 * margin),
    down: times(down, high.y - low.y + 2 * margin),
  };
}

export function directionsTurnedBy(radians) {
  return { across: directionAt(radians), down: directionAt(radians + Math.PI / 2) };
}
