import { runModel } from './models.js';

/** The finder misses print that touches the edge of what it is shown. */
const MARGIN = 16;
/** The finder takes only sides that are a multiple of this. */
const SIDE_STEP = 32;
const LEAST_CHANCE = 0.3;
const FEWEST_POINTS = 20;

/**
 * The patches of print in a guide box, each as its points. A patch is a word or several, and covers
 * only a band along their middle, so that close lines stay apart.
 */
export async function findPrint(finder, box, look) {
  const { scale } = look;
  const shown = (side) => Math.ceil((side * scale + 2 * MARGIN) / SIDE_STEP) * SIDE_STEP;
  const [width, height] = [shown(box.width), shown(box.height)];
  const whole = { centre: { x: 0, y: 0 }, angle: 0, length: width / scale, height: height / scale };
  const { data: chances } = await runModel(finder, box.cut(whole, { width, height }, look));

  const pointAt = (pixel) => ({
    x: ((pixel % width) - (width - 1) / 2) / scale,
    y: (Math.floor(pixel / width) - (height - 1) / 2) / scale,
  });
  const printed = [...chances.keys()].filter((pixel) => chances[pixel] >= LEAST_CHANCE);
  return touchingGroups(printed, width)
    .filter((pixels) => pixels.length >= FEWEST_POINTS)
    .map((pixels) => pixels.map(pointAt));
}

function touchingGroups(pixels, width) {
  const ungrouped = new Set(pixels);
  const groups = [];
  for (const first of ungrouped) {
    ungrouped.delete(first);
    const group = [first];
    // The loop also visits the pixels that it adds.
    for (const pixel of group) {
      for (const neighbour of [pixel - 1, pixel + 1, pixel - width, pixel + width]) {
        if (ungrouped.delete(neighbour)) group.push(neighbour);
      }
    }
    groups.push(group);
  }
  return groups;
}
