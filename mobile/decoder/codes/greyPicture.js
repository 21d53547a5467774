import { blankImage } from './pixels/images.js';

/** A few rows at a time, because the colours of a whole photo would take 48 MB twice over. */
const BAND_HEIGHT = 64;
/** How light each colour looks, in 256ths. */
const RED = 77;
const GREEN = 150;
const BLUE = 29;

/** A region of a picture as a grey image, `shrink` times smaller. */
export function greyPictureOf(picture, region, shrink) {
  const image = blankImage(Math.floor(region.width / shrink), Math.floor(region.height / shrink));
  const { greys, width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height: BAND_HEIGHT });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.scale(1 / shrink, 1 / shrink);
  for (let top = 0; top < height; top += BAND_HEIGHT) {
    const rows = Math.min(BAND_HEIGHT, height - top);
    context.fillRect(0, 0, width * shrink, rows * shrink);
    context.drawImage(picture, -region.x, -region.y - top * shrink);
    const { data } = context.getImageData(0, 0, width, rows);
    turnGrey(new Uint32Array(data.buffer), greys.subarray(top * width, (top + rows) * width));
  }
  // iOS caps the memory of all canvases together, and is slow to collect unused ones.
  canvas.width = 0;
  return image;
}

function turnGrey(colours, greys) {
  for (let at = 0; at < greys.length; at += 1) {
    const red = colours[at] & 0xff;
    const green = (colours[at] >> 8) & 0xff;
    const blue = (colours[at] >> 16) & 0xff;
    greys[at] = (RED * red + GREEN * green + BLUE * blue) >> 8;
  }
}
