import sharp from 'sharp';

// Each of these is a `damage` for `renderSheet`: it takes a clean picture of one code.

const STREAKS = 6;

/** White streaks along the bars, as a worn thermal printer leaves them. */
export function streaked(code, random) {
  const streaks = Array.from({ length: STREAKS }, () => {
    const width = random.between(0.3, 1);
    return `<rect x="${random.between(4, 96)}" width="${width}" height="100"/>`;
  });
  return withWhite(code, streaks.join(''));
}

/** A strip is missing from top to bottom. */
export function torn(code, random) {
  return withWhite(code, `<rect x="${random.between(35, 60)}" width="10" height="100"/>`);
}

/** Two quarters have changed places: it still looks like a code, and is past repair. */
export async function jumbled(code) {
  const size = await sharp(code).metadata();
  const [width, height] = [size.width, size.height].map((side) => Math.floor(side / 2));
  const quarterAt = (left, top) => sharp(code).extract({ left, top, width, height }).toBuffer();
  const swapped = [
    { input: await quarterAt(0, 0), left: width, top: height },
    { input: await quarterAt(width, height), left: 0, top: 0 },
  ];
  return sharp(code).composite(swapped).toBuffer();
}

/** Seen from a corner, and printed with ink that has spread. */
export function slantedAndBold(code) {
  const slanted = sharp(code).affine([0.6, 0.15, 0, 1], { background: 'white' });
  return slanted.blur(1.2).linear(2, -255).toBuffer();
}

/** `shapes` is SVG, in hundredths of the code's width and height. */
async function withWhite(code, shapes) {
  const { width, height } = await sharp(code).metadata();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 100 100" preserveAspectRatio="none" fill="white">${shapes}</svg>`;
  return sharp(code)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}
