import { describe, expect, test } from 'vitest';
import { boxInView, cropFor } from '../../../mobile/scanning/boxes.js';
import { skipReasonFor, wantedReads } from '../../../mobile/scanning/modes.js';

const VIEW = { width: 400, height: 800 };

function aimOf(mode, rules = []) {
  const service = { symbologies: [], rules };
  return { service, mode, view: VIEW, window: { width: 300, height: 100 } };
}

/** A code 60 points square, with its middle at x, y. */
function codeAt(x, y, value = 'A1') {
  return { value, symbology: 'qr', box: { x: x - 30, y: y - 30, width: 60, height: 60 } };
}

describe('what a mode accepts', () => {
  test('Single takes a code anywhere in the view', () => {
    expect(skipReasonFor(aimOf('single'), codeAt(40, 700))).toBeNull();
  });

  test('a code that the sensor sees beside the view is not taken', () => {
    expect(skipReasonFor(aimOf('single'), codeAt(-50, 400))).toBe('offAim');
  });

  test('a place that is off screen if the phone is turned must be confirmed by a still', () => {
    const nearTheTop = { ...codeAt(200, 60), mayBeTurned: true };

    expect(skipReasonFor(aimOf('single'), nearTheTop)).toBe('unclear');
  });

  test('Framing takes only the code inside its window', () => {
    const inside = codeAt(100, 420);

    expect(wantedReads(aimOf('framing'), [codeAt(200, 500), inside])).toEqual([inside]);
  });

  test('Targeting takes only the code under the crosshair', () => {
    const under = codeAt(220, 410);

    expect(wantedReads(aimOf('targeting'), [codeAt(120, 400), under])).toEqual([under]);
  });

  test('Targeting reaches a linear code that iOS reports as a line', () => {
    const line = { ...codeAt(0, 0), box: { x: 100, y: 408, width: 200, height: 0 } };

    expect(skipReasonFor(aimOf('targeting'), line)).toBeNull();
  });

  test.each(['framing', 'targeting'])('%s cannot judge a read with no position', (mode) => {
    expect(skipReasonFor(aimOf(mode), { ...codeAt(0, 0), box: null })).toBe('unclear');
  });

  test.each(['single', 'triggering'])('%s takes a read with no position', (mode) => {
    expect(skipReasonFor(aimOf(mode), { ...codeAt(0, 0), box: null })).toBeNull();
  });

  test('a code that fails a rule is filtered out', () => {
    const aim = aimOf('single', [{ field: 'prefix', op: 'startsWith', value: 'TKT' }]);

    expect(skipReasonFor(aim, codeAt(200, 400))).toBe('filtered');
  });

  test('of several codes, the one nearest the middle comes first', () => {
    const reads = [codeAt(50, 100, 'far'), codeAt(200, 300, 'near')];

    expect(wantedReads(aimOf('single'), reads)[0].value).toBe('near');
  });
});

describe('cropping a still', () => {
  test('the sides that the view did not show are cut off', () => {
    const crop = cropFor(VIEW, VIEW, { width: 4000, height: 4000 });

    expect(crop).toEqual({ x: 0.25, y: 0, width: 0.5, height: 1 });
  });

  test('a still in the shape of the view is kept whole', () => {
    const crop = cropFor(VIEW, VIEW, { width: 2000, height: 4000 });

    expect(crop).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  });

  test('the window turns with a phone that is held sideways', () => {
    const crop = cropFor({ width: 200, height: 100 }, VIEW, {
      width: 4000,
      height: 2000,
      isSideways: true,
    });

    expect(crop).toMatchObject({ width: 0.125, height: 0.5 });
  });

  test('a box in a still is placed back where the view showed it', () => {
    const box = { x: 0.25, y: 0.5, width: 0.125, height: 0.25 };

    const placed = boxInView(box, VIEW, { width: 4000, height: 4000 });

    expect(placed).toEqual({ x: 0, y: 400, width: 100, height: 200 });
  });
});
