import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contrast, paletteFor } from './palette.js';

const READABLE = 4.5;
const anyColour = fc.stringMatching(/^#[0-9A-F]{6}$/);

function weakestContrast(ink, backgrounds) {
  return Math.min(...backgrounds.map((background) => contrast(ink, background)));
}

describe.each(['light', 'dark'])('in %s', (scheme) => {
  const palette = paletteFor(scheme);
  const grounds = [palette.ground, palette.card, palette.well];

  test.each(['text', 'textMuted'])('%s is readable on every ground', (name) => {
    expect(weakestContrast(palette[name], grounds)).toBeGreaterThanOrEqual(READABLE);
  });

  test.each(['good', 'warning', 'bad', 'neutral'])('the %s ink is readable', (tone) => {
    const { ink, tint } = palette[tone];

    expect(weakestContrast(ink, [tint, ...grounds])).toBeGreaterThanOrEqual(READABLE);
  });

  test('text in any brand colour is readable', () => {
    fc.assert(
      fc.property(anyColour, (colour) => {
        const { ink, tint } = paletteFor(scheme, colour).accent;
        expect(weakestContrast(ink, [tint, ...grounds])).toBeGreaterThanOrEqual(READABLE);
      }),
    );
  });

  test('a button in any brand colour is readable', () => {
    fc.assert(
      fc.property(anyColour, (colour) => {
        const { fill, onFill } = paletteFor(scheme, colour).accent;
        expect(contrast(onFill, fill)).toBeGreaterThanOrEqual(READABLE);
      }),
    );
  });
});
