/** A box is `{ x, y, width, height }`: in points in the camera's view, in fractions of a still. */

const WHOLE_PICTURE = { width: 1, height: 1 };

/** The upright box around points given in any order, or null when there are none. */
export function boxAround(points = []) {
  if (points.length === 0) return null;
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function cornersOf({ x, y, width, height }) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function centreOf({ x = 0, y = 0, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centredIn(outer, { width, height }) {
  return { x: (outer.width - width) / 2, y: (outer.height - height) / 2, width, height };
}

export function widened({ x, y, width, height }, margin) {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Zero for a point inside the box. */
export function distanceToBox(point, { x, y, width, height }) {
  const across = Math.max(x - point.x, 0, point.x - x - width);
  const down = Math.max(y - point.y, 0, point.y - y - height);
  return Math.hypot(across, down);
}

/**
 * The part of a still that an area in the middle of the view shows. The view is filled by the
 * picture, so a still from Android holds more than the operator saw. A still that `isSideways` may be
 * turned either way, which is why areas are always in the middle.
 */
export function cropFor(area, view, picture) {
  if (picture.isSideways) return transposed(cropFor(area, view, transposed(picture)));
  const shown = pictureInView(view, picture);
  return centredIn(WHOLE_PICTURE, {
    width: Math.min(area.width / shown.width, 1),
    height: Math.min(area.height / shown.height, 1),
  });
}

/** Where a box of a still lies in the view. Of a sideways still, it may be the mirror image. */
export function boxInView(box, view, picture) {
  if (picture.isSideways) return boxInView(transposed(box), view, transposed(picture));
  return placedIn(pictureInView(view, picture), box);
}

/** A box given in fractions of `outer`, in the units of `outer`. */
export function placedIn(outer, { x, y, width, height }) {
  return {
    x: outer.x + x * outer.width,
    y: outer.y + y * outer.height,
    width: width * outer.width,
    height: height * outer.height,
  };
}

function pictureInView(view, { width, height }) {
  const scale = Math.max(view.width / width, view.height / height);
  return centredIn(view, { width: width * scale, height: height * scale });
}

function transposed({ x, y, width, height }) {
  return { x: y, y: x, width: height, height: width };
}
