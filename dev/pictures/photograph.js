import sharp from 'sharp';

const JPEG_QUALITY = 85;
const PAPER = 235;
const INK = 35;

/**
 * Makes a clean picture look photographed: grey ink, light that falls off by `shade` (0 to 1)
 * across it, `blur` in pixels, and grain of up to `noise` grey levels either way.
 */
export async function photograph(picture, { blur, noise, shade, random }) {
  const blurred = sharp(picture).flatten({ background: 'white' }).greyscale().blur(blur);
  const { data, info } = await blurred.raw().toBuffer({ resolveWithObject: true });
  const grain = random.bytes(data.length);
  const levels = new Uint8ClampedArray(data).map((level, index) => {
    const light = 1 - (shade * (index % info.width)) / info.width;
    return (INK + (level / 255) * (PAPER - INK)) * light + (grain[index] / 128 - 1) * noise;
  });
  return sharp(levels, { raw: info }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
