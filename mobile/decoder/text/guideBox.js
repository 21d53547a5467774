import { pixelsOf } from '../picture.js';
import { inBoldestColour, levelsOf } from './colours.js';

/** Every box is brought to this many pixels, which is enough for small print. */
const AREA = 960 * 270;

/**
 * The `region` of a picture, turned by `angle` degrees. Places in it are measured from its middle.
 * Call `close` when done.
 */
export async function openGuideBox(picture, region, angle) {
  const scale = Math.sqrt(AREA / (region.width * region.height));
  const { pixels } = pixelsOf(picture, { region, scale, angle });
  // The outermost pixels are blended with the canvas's white.
  const bitmap = await createImageBitmap(pixels, 1, 1, pixels.width - 2, pixels.height - 2);
  const { width, height } = bitmap;
  // Paper covers more than print does.
  const paper = `rgb(${levelsOf(pixels).map(({ middle }) => middle)})`;

  /** The pixels of a strip, made level and stretched to `size`. Beyond the box is bare paper. */
  function cut(strip, size, { bold }) {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.fillStyle = paper;
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.translate(size.width / 2, size.height / 2);
    context.scale(size.width / strip.length, size.height / strip.height);
    context.rotate(-strip.angle);
    context.drawImage(bitmap, -width / 2 - strip.centre.x, -height / 2 - strip.centre.y);
    const cutOut = context.getImageData(0, 0, size.width, size.height);
    // iOS caps the memory of all canvases together, and is slow to collect unused ones.
    canvas.width = 0;
    return bold ? inBoldestColour(cutOut) : cutOut;
  }

  return { width, height, cut, close: () => bitmap.close() };
}
