import { expect, test } from 'vitest';
import { createReadPicker } from '../../../mobile/scanning/readPicker.js';
import { createRecentCodes } from '../../../mobile/scanning/recentCodes.js';

const VIEW = { width: 400, height: 800 };
const IN_THE_MIDDLE = { x: 150, y: 350, width: 100, height: 100 };
const ONLY_TICKETS = { field: 'prefix', op: 'startsWith', value: 'T' };

function watch(mode = 'single') {
  const readPicker = createReadPicker(createRecentCodes());
  const aim = { service: { symbologies: [], rules: [ONLY_TICKETS] }, mode, view: VIEW };
  const scanned = [];

  function look(see, values, now, armed = true) {
    const reads = values.map((value) => ({ value, symbology: 'qr', box: IN_THE_MIDDLE }));
    const answer = see({ aim, reads, now, armed });
    if (answer.read) scanned.push(answer.read.value);
    return answer;
  }

  /** Ten frames a second. Gives the answer to the last. */
  function frames(values, from, until = from, armed = true) {
    for (let now = from; now < until; now += 100) look(readPicker.see, values, now, armed);
    return look(readPicker.see, values, until, armed);
  }
  return {
    readPicker,
    scanned,
    frames,
    still: (values, now) => look(readPicker.seeStill, values, now),
  };
}

test('a ticket held under the camera for 10 s is one scan', () => {
  const { frames, scanned } = watch();

  frames(['T1'], 0, 10_000);

  expect(scanned).toEqual(['T1']);
});

test('a code that comes back within 3 s of last being seen is ignored', () => {
  const { frames } = watch();
  frames(['T1'], 0, 5_000);

  expect(frames(['T1'], 7_900).skipReason).toBe('repeat');
});

test('a code that was out of view for 3 s is scanned again', () => {
  const { frames, scanned } = watch();
  frames(['T1'], 0, 5_000);

  frames(['T1'], 8_000);

  expect(scanned).toEqual(['T1', 'T1']);
});

test('another code in between does not end the repeat rule', () => {
  const { frames, scanned } = watch();
  frames(['T1'], 0);
  frames(['T2'], 1_000);

  frames(['T1'], 2_000);

  expect(scanned).toEqual(['T1', 'T2']);
});

test('a code that stays in view while a card is up is not scanned again', () => {
  const { frames, scanned } = watch();
  frames(['T1'], 0);
  frames(['T1'], 100, 9_000, false);

  frames(['T1'], 9_100);

  expect(scanned).toEqual(['T1']);
});

test('a code first seen while a card is up is scanned as soon as the camera re-arms', () => {
  const { frames, scanned } = watch();
  frames(['T2'], 0, 1_400, false);

  frames(['T2'], 1_500);

  expect(scanned).toEqual(['T2']);
});

test('time with the camera off does not count as out of view', () => {
  const { readPicker, frames, scanned } = watch();
  frames(['T1'], 0);
  readPicker.resume(60_000);

  frames(['T1'], 60_100);

  expect(scanned).toEqual(['T1']);
});

test('a trigger press always goes through', () => {
  const { frames, scanned } = watch('triggering');
  frames(['T1'], 0);

  frames(['T1'], 500);

  expect(scanned).toEqual(['T1', 'T1']);
});

test('the crosshair scans the code it rests on and not one it passes over', () => {
  const { frames, scanned } = watch('targeting');
  frames(['T1'], 0, 100);

  frames(['T2'], 200, 600);

  expect(scanned).toEqual(['T2']);
});

test('a still is wanted when live reads keep failing', () => {
  expect(watch().frames(['EAN'], 0, 600).wantsStill).toBe(true);
});

test('two glimpses of an unwanted code ask for no still', () => {
  const { frames } = watch();
  frames(['EAN'], 0);

  expect(frames(['EAN'], 5_000).wantsStill).toBe(false);
});

test('a code held through slow stills is one scan', () => {
  const { still, scanned } = watch();
  still(['T1'], 0);

  still(['T1'], 4_500);

  expect(scanned).toEqual(['T1']);
});

test('a code that a still showed to be gone is scanned again', () => {
  const { still, scanned } = watch();
  still(['T1'], 0);
  still([], 2_000);

  still(['T1'], 4_500);

  expect(scanned).toEqual(['T1', 'T1']);
});

test('a code that another hides from live frames is not scanned again after a long card', () => {
  const { frames, still, scanned } = watch();
  still(['T1'], 0);
  frames(['EAN'], 100, 12_000, false);

  still(['T1'], 12_700);

  expect(scanned).toEqual(['T1']);
});

test('a type that only stills can read is not scanned again after a long card', () => {
  const { still, scanned } = watch();
  still(['T1'], 0);

  still(['T1'], 60_000);

  expect(scanned).toEqual(['T1']);
});

test('a ticket that is passed back along a steady queue is scanned again', () => {
  const { frames, scanned } = watch();
  for (const [index, ticket] of ['T1', 'T2', 'T3', 'T4'].entries()) {
    frames([ticket], index * 1_500);
    frames([ticket], index * 1_500 + 100, index * 1_500 + 1_400, false);
  }

  frames(['T1'], 6_000);

  expect(scanned).toEqual(['T1', 'T2', 'T3', 'T4', 'T1']);
});
