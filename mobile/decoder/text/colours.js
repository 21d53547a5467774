const WHITE = 255;
/** This share of the pixels becomes black, and as many white, so that a glint counts for nothing. */
const OUTLIERS = 0.01;
/** Without this floor, the grain of blank paper would be stretched into ink. */
const NARROWEST_RANGE = 48;

/** The `darkest`, `middle` and `lightest` level of red, of green and of blue. */
export function levelsOf({ data }) {
  return [0, 1, 2].map((colour) => {
    const levels = new Uint8Array(data.length / 4).map((_, pixel) => data[pixel * 4 + colour]);
    levels.sort();
    const at = (share) => levels[Math.floor(levels.length * share)];
    return { colour, darkest: at(OUTLIERS), middle: at(1 / 2), lightest: at(1 - OUTLIERS) };
  });
}

/**
 * A grey copy made from the colour that varies most, stretched from black to white. White print on
 * yellow is faint, but in blue alone it is bold.
 */
export function inBoldestColour(pixels) {
  const rangeOf = ({ darkest, lightest }) => lightest - darkest;
  const [boldest] = levelsOf(pixels).sort((a, b) => rangeOf(b) - rangeOf(a));
  const gain = WHITE / Math.max(rangeOf(boldest), NARROWEST_RANGE);
  const data = pixels.data.slice();
  for (let at = 0; at < data.length; at += 4) {
    data.fill((data[at + boldest.colour] - boldest.darkest) * gain, at, at + 3);
  }
  return new ImageData(data, pixels.width);
}
