import { decode } from '../decode.js';
import { blackAndWhite, blurred } from '../pixels/filters.js';
import { fromTo, scaled, times } from '../pixels/frames.js';
import { BLACK, blankImage, cutOut, pointOfPixel, WHITE } from '../pixels/images.js';
import { darknessOf, fitGrid, likelyGrids, PIXELS_PER_DOT } from './fitGrid.js';
import { COLUMNS, DOTS, ROWS } from './layout.js';

const LIGHT_REACH = 3 * PIXELS_PER_DOT;
const GRAIN = 2;
const BLUR_REACH = 2;
/** In widths of the code. Wide enough for it at any turn. */
const VIEW_SIDE = 1.5;
const TURNS_TO_TRY = 2;
/** A dot is smaller than its share of the paper, so blur leaves it a little less than black. */
const PALEST_DOT = -0.1;
const OPTIONS = { formats: ['MaxiCode'], binarizer: 'FixedThreshold' };

/**
 * zxing reads a MaxiCode only when it is upright and alone on white. So this works out where the
 * dots around a bullseye lie, and draws them afresh for zxing.
 */
export async function readMaxiCode({ copies }, { frame }) {
  const view = scaled(frame, VIEW_SIDE);
  const side = VIEW_SIDE * COLUMNS * PIXELS_PER_DOT;
  const dots = blackAndWhite(cutOut(copies, view, side, side), LIGHT_REACH, GRAIN);
  // Blurred, a dot is darkest in its middle, which gives the grid a slope to follow.
  const image = blurred(dots, BLUR_REACH);
  for (const roughGrid of likelyGrids(image, TURNS_TO_TRY)) {
    const grid = fitGrid(image, roughGrid);
    const darkness = darknessOf(image, grid, DOTS);
    const drawn = drawDots(DOTS.filter((_, index) => darkness[index] > PALEST_DOT));
    const reads = await decode(drawn, frameOfGrid(grid, view, image), OPTIONS);
    if (reads.length > 0) return reads;
  }
  return [];
}

function frameOfGrid({ across, down }, view, image) {
  const corner = pointOfPixel(view, image, { x: 0, y: 0 });
  const sideOf = (step) => fromTo(corner, pointOfPixel(view, image, times(step, COLUMNS)));
  return { centre: view.centre, across: sideOf(across), down: sideOf(down) };
}

/** Each dot is two pixels wide, so that odd rows can be shifted by half a dot. */
function drawDots(dots) {
  const image = blankImage(2 * COLUMNS, ROWS);
  image.greys.fill(WHITE);
  for (const { row, column } of dots) {
    const left = row * image.width + 2 * column + (row % 2);
    image.greys.fill(BLACK, left, left + 2);
  }
  // zxing takes the code's size from the box around all black. Neither corner holds data.
  image.greys[image.width - 1] = BLACK;
  image.greys[(ROWS - 1) * image.width] = BLACK;
  return image;
}
