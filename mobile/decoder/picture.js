import { grown, longSide, overlapOf } from './boxes.js';
import { bytesOf } from './embeddedBytes.js';

const THUMBNAIL_SIDE = 160;
const THUMBNAIL_MARGIN = 0.1;

/** A bitmap, turned the way its EXIF data says. Its `close` frees its memory at once. */
export async function loadPicture(base64) {
  try {
    // Matching a photo's colours to the screen takes longer than decoding it.
    return await createImageBitmap(new Blob([bytesOf(base64)]), { colorSpaceConversion: 'none' });
  } catch (cause) {
    throw new Error('The file is not a picture.', { cause });
  }
}

/** The part of the picture inside `crop`, which is given in fractions, as whole pixels. */
export function regionOf({ width, height }, crop) {
  const whole = { x: 0, y: 0, width, height };
  if (!crop) return whole;
  const region = overlapOf(whole, stretched(crop, width, height));
  if (!(region.width > 0 && region.height > 0)) throw new Error('The crop holds no pixels.');
  return region;
}

export function inFractions(box, { width, height }) {
  return stretched(box, 1 / width, 1 / height);
}

function stretched({ x, y, width, height }, across, down) {
  return { x: x * across, y: y * down, width: width * across, height: height * down };
}

/** A view is a region of a picture, scaled, turned clockwise by degrees, and perhaps inverted. */
function drawView(picture, { region, scale = 1, angle = 0, inverted }) {
  const { x, y, width, height } = region;
  const turn = new DOMMatrix().rotate(angle).scale(scale);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(Math.abs(turn.a * width) + Math.abs(turn.c * height));
  canvas.height = Math.ceil(Math.abs(turn.b * width) + Math.abs(turn.d * height));
  const toView = new DOMMatrix()
    .translate(canvas.width / 2, canvas.height / 2)
    .multiply(turn)
    .translate(-x - width / 2, -y - height / 2);

  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'medium';
  if (inverted) context.globalCompositeOperation = 'difference';
  context.setTransform(toView);
  drawInPlace(context, picture, region);
  return { context, toPicture: (point) => toView.inverse().transformPoint(point) };
}

/**
 * Clips, and gives `drawImage` no source rectangle. WebKit draws nothing when that reaches outside
 * the picture, and takes it from the wrong place in a photo that its EXIF data turns.
 */
function drawInPlace(context, picture, { x, y, width, height }) {
  context.rect(x, y, width, height);
  context.clip();
  context.drawImage(picture, 0, 0);
}

/** The pixels of a view, and `toPicture`, which leads a point of it back to the picture. */
export function pixelsOf(picture, view) {
  const { context, toPicture } = drawView(picture, view);
  const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  // iOS caps the memory of all canvases together, and is slow to collect unused ones.
  context.canvas.width = 0;
  return { pixels, toPicture };
}

export function thumbnailOf(picture, box) {
  const region = grown(box, longSide(box) * THUMBNAIL_MARGIN);
  const { context } = drawView(picture, { region, scale: THUMBNAIL_SIDE / longSide(region) });
  return context.canvas.toDataURL('image/jpeg');
}
