import { colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { paletteFor } from '@scanstead/client/palette.js';

const TONES = ['accent', 'good', 'warning', 'bad', 'neutral'];
const INTER = "'Inter Variable', system-ui, sans-serif";
const CLOSE_BUTTON = { 'aria-label': 'Close', size: 'lg' };

const components = {
  Alert: { defaultProps: { radius: 'md' } },
  Card: { defaultProps: { withBorder: true, radius: 'lg', padding: 'lg' } },
  Checkbox: { defaultProps: { radius: 'xs' } },
  Drawer: { defaultProps: { position: 'right', padding: 'lg', closeButtonProps: CLOSE_BUTTON } },
  InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
  Modal: { defaultProps: { radius: 'xl', padding: 'lg', closeButtonProps: CLOSE_BUTTON } },
  Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right' } },
  Table: { defaultProps: { horizontalSpacing: 'lg', verticalSpacing: 'sm' } },
};

/** Each tone of the palette is a Mantine colour: `color="good"`, `c="bad"`. */
export function themeFor(accent) {
  const light = paletteFor('light', accent);
  const dark = paletteFor('dark', accent);
  const tones = TONES.map((tone) => [tone, colorsTuple(light[tone].ink)]);

  return createTheme({
    primaryColor: 'accent',
    black: light.text,
    colors: { ...Object.fromEntries(tones), gray: lightShades(light), dark: darkShades(dark) },
    variantColorResolver,
    fontFamily: INTER,
    headings: {
      fontFamily: INTER,
      sizes: {
        h1: { fontSize: '1.75rem', fontWeight: '700' },
        h2: { fontSize: '1.0625rem', fontWeight: '600' },
        h3: { fontSize: '0.9375rem', fontWeight: '600' },
      },
    },
    radius: { xs: '6px', sm: '8px', md: '12px', lg: '20px', xl: '24px' },
    defaultRadius: 'md',
    cursorType: 'pointer',
    respectReducedMotion: true,
    components,
    other: { light, dark },
  });
}

/** Mantine takes its surfaces and borders from these ten shades, lightest first. */
function lightShades({ ground, well, line, outline, textMuted, neutral, text }) {
  return [ground, well, well, line, line, outline, textMuted, neutral.ink, text, text];
}

function darkShades({ text, neutral, textMuted, outline, line, well, card, ground }) {
  return [text, neutral.ink, textMuted, outline, line, line, well, card, ground, ground];
}

function variantColorResolver(input) {
  const colours = defaultVariantColorsResolver(input);
  const isOnFill = input.variant === 'filled' && TONES.includes(input.color);
  return isOnFill ? { ...colours, color: `var(--mantine-color-${input.color}-contrast)` } : colours;
}

export function paletteVariables({ other }) {
  return { variables: {}, light: variablesOf(other.light), dark: variablesOf(other.dark) };
}

function variablesOf(palette) {
  const variables = {
    '--ground': palette.ground,
    '--card': palette.card,
    '--well': palette.well,
    '--line': palette.line,
    '--outline': palette.outline,
    '--mantine-color-anchor': palette.accent.ink,
    '--mantine-color-error': palette.bad.ink,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-primary-color-contrast': palette.accent.onFill,
  };
  for (const tone of TONES) {
    const { ink, tint, fill = ink, onFill = palette.card } = palette[tone];
    const name = `--mantine-color-${tone}`;
    Object.assign(variables, {
      [`${name}-text`]: ink,
      [`${name}-outline`]: ink,
      [`${name}-filled`]: fill,
      [`${name}-filled-hover`]: `color-mix(in srgb, ${fill} 92%, ${palette.text})`,
      [`${name}-contrast`]: onFill,
      [`${name}-light`]: tint,
      // Towards the card, because a deeper tint would take the ink under 4.5:1.
      [`${name}-light-hover`]: `color-mix(in srgb, ${tint} 65%, ${palette.card})`,
      [`${name}-light-color`]: ink,
    });
  }
  return variables;
}
