/** The colours of phone and console. A status is strong `ink` on a pale `tint`. */

export const DEFAULT_ACCENT = '#4F46E5';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;
const INK_STEP = 0.05;

const GROUNDS = {
  light: {
    ground: '#F4F5F9',
    card: WHITE,
    well: '#ECEEF4',
    line: '#DFE2EA',
    outline: '#858B9B',
    text: '#12131A',
    textMuted: '#585E6E',
    good: { ink: '#14774A', tint: '#E3F5EB' },
    warning: { ink: '#935600', tint: '#FDF1DC' },
    bad: { ink: '#BE2828', tint: '#FCEAEA' },
    neutral: { ink: '#454B5A', tint: '#E8EAF1' },
  },
  dark: {
    ground: '#0C0D12',
    card: '#171920',
    well: '#20232C',
    line: '#292C37',
    outline: '#6A7082',
    text: '#F1F2F6',
    textMuted: '#A0A5B4',
    good: { ink: '#58CE96', tint: '#112C20' },
    warning: { ink: '#F2B655', tint: '#30230D' },
    bad: { ink: '#FF8B87', tint: '#361718' },
    neutral: { ink: '#C5C9D5', tint: '#262933' },
  },
};

const ACCENT_SHARE_OF_TINT = { light: 0.11, dark: 0.24 };

/** An organisation's colour replaces only the accent, and is shaded until text in it is readable. */
export function paletteFor(scheme, accent = DEFAULT_ACCENT) {
  const grounds = GROUNDS[scheme];
  const tint = blend(grounds.card, accent, ACCENT_SHARE_OF_TINT[scheme]);
  const onFill = contrast(accent, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
  const ink = readableShade(accent, grounds.text, [tint, grounds.well]);
  return { ...grounds, accent: { fill: accent, onFill, ink, tint } };
}

function readableShade(colour, textColour, backgrounds) {
  for (let share = 0; share < 1; share += INK_STEP) {
    const shade = blend(colour, textColour, share);
    if (backgrounds.every((behind) => contrast(shade, behind) >= MIN_TEXT_CONTRAST)) return shade;
  }
  return textColour;
}

function channelsOf(hex) {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

function blend(from, to, share) {
  const target = channelsOf(to);
  const channels = channelsOf(from).map((value, index) => value + (target[index] - value) * share);
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** The contrast ratio of WCAG 2. */
export function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function luminance(hex) {
  const [red, green, blue] = channelsOf(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
