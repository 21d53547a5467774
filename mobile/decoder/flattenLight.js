const WHITE = 255;
/** The light is judged over a square of this share of the picture's long side. */
const NEIGHBOURHOOD = 0.12;
/** The darkest pixels, by this share, become black. */
const BLACK_SHARE = 0.005;
/** What is less dark than this share of the ink is grain, and becomes white. */
const GRAIN = 0.25;
/** Without these floors, the grain of blank paper would be stretched into ink. */
const FAINTEST_INK = 0.12;
const INK_PER_ROUGHNESS = 5;

/** Black print on evenly white paper, whatever the shade, and from light print on dark too. */
export function flattenLight({ data, width, height }) {
  const grey = new Float32Array(width * height).map((_, index) => {
    return (data[index * 4] + data[index * 4 + 1] + data[index * 4 + 2]) / 3;
  });
  const reach = Math.ceil((Math.max(width, height) * NEIGHBOURHOOD) / 2);
  const light = meansAround(grey, width, reach);
  const smooth = meansAround(grey, width, 1);
  const darker = smooth.map((level, index) => light[index] - level);

  // Print covers less than paper does, so it lies further from the mean.
  const isDarkPrint = darker.reduce((sum, amount) => sum + amount ** 3, 0) >= 0;
  const ink = darker.map((amount, index) => (isDarkPrint ? amount : -amount) / (light[index] + 1));
  const darkest = ink
    .slice()
    .sort()
    .at(-Math.ceil(ink.length * BLACK_SHARE));
  const specks = grey.map((level, index) => Math.abs(level - smooth[index]) / (light[index] + 1));
  const roughness = specks.reduce((sum, speck) => sum + speck, 0) / specks.length;
  const black = Math.max(darkest, FAINTEST_INK, roughness * INK_PER_ROUGHNESS);

  const flat = new ImageData(width, height);
  flat.data.fill(WHITE);
  ink.forEach((amount, index) => {
    flat.data.fill((WHITE * (1 - amount / black)) / (1 - GRAIN), index * 4, index * 4 + 3);
  });
  return flat;
}

function meansAround(levels, width, reach) {
  const alongRows = rowMeansAsColumns(levels, width, reach);
  return rowMeansAsColumns(alongRows, levels.length / width, reach);
}

/** Swaps rows and columns as it goes, so that a second call averages the other way. */
function rowMeansAsColumns(levels, width, reach) {
  const height = levels.length / width;
  const means = new Float32Array(levels.length);
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) sums[x + 1] = sums[x] + levels[y * width + x];
    for (let x = 0; x < width; x += 1) {
      const start = Math.max(0, x - reach);
      const end = Math.min(width, x + reach + 1);
      means[x * height + y] = (sums[end] - sums[start]) / (end - start);
    }
  }
  return means;
}
