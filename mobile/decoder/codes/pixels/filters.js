import { BLACK, blankImage, WHITE } from './images.js';

/** Each pixel becomes the mean of those within `reach` of it. */
export function blurred(image, reach) {
  return blurRowsIntoColumns(blurRowsIntoColumns(image, reach), reach);
}

/** Swaps rows and columns as it goes, so that a second call blurs the other way. */
function blurRowsIntoColumns({ greys, width, height }, reach) {
  const swapped = blankImage(height, width);
  const share = 1 / (2 * reach + 1);
  for (let y = 0; y < height; y += 1) {
    const row = y * width;
    let sum = greys[row] * (reach + 1);
    for (let x = 0; x < reach; x += 1) sum += greys[row + Math.min(x, width - 1)];
    for (let x = 0; x < width; x += 1) {
      sum += greys[row + Math.min(x + reach, width - 1)] - greys[row + Math.max(x - reach - 1, 0)];
      swapped.greys[x * height + y] = sum * share + 0.5;
    }
  }
  return swapped;
}

/** Undoes some blur, by moving each pixel further from the mean of its neighbours. */
export function sharpened(image, reach, amount) {
  const result = blurred(image, reach);
  for (let at = 0; at < image.greys.length; at += 1) {
    const grey = image.greys[at] + amount * (image.greys[at] - result.greys[at]);
    result.greys[at] = Math.max(BLACK, Math.min(WHITE, grey));
  }
  return result;
}

/** Black where a pixel is darker than its surroundings by `margin`, so shadows do not matter. */
export function blackAndWhite(image, reach, margin) {
  const result = blurred(image, reach);
  for (let at = 0; at < image.greys.length; at += 1) {
    result.greys[at] = image.greys[at] + margin < result.greys[at] ? BLACK : WHITE;
  }
  return result;
}

export function negative({ greys, width, height }) {
  const result = blankImage(width, height);
  for (let at = 0; at < greys.length; at += 1) result.greys[at] = WHITE - greys[at];
  return result;
}
