/** Writes the four result sounds: node dev/tools/makeSounds.js */

import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const LOUDNESS = 0.8 * 2 ** 15;
/** A note that starts or stops at once clicks. */
const FADE_SAMPLES = 110;

/** Notes as [hertz, milliseconds]. They differ in rhythm too, so that a noisy hall cannot mix them up. */
const TUNES = {
  good: [
    [1319, 70],
    [1976, 130],
  ],
  warning: [
    [880, 80],
    [0, 50],
    [880, 80],
    [0, 50],
    [880, 80],
  ],
  bad: [
    [494, 170],
    [349, 380],
  ],
  neutral: [[1568, 90]],
};

function samplesOf([hertz, milliseconds]) {
  const length = Math.round((RATE * milliseconds) / 1000);
  return Array.from({ length }, (_, index) => {
    const angle = (2 * Math.PI * hertz * index) / RATE;
    const fade = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
    // The overtone carries a low note through a phone's small speaker.
    return LOUDNESS * fade * (Math.sin(angle) + Math.sin(3 * angle) / 3);
  });
}

/** 16-bit mono PCM. */
function wavOf(samples) {
  const bytes = (Type, values) => Buffer.from(Type.from(values).buffer);
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), bytes(Uint32Array, [body.length]), body]);
  };
  const format = chunk(
    'fmt ',
    bytes(Uint16Array, [1, 1]),
    bytes(Uint32Array, [RATE, RATE * 2]),
    bytes(Uint16Array, [2, 16]),
  );
  return chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', bytes(Int16Array, samples)));
}

for (const [tone, notes] of Object.entries(TUNES)) {
  const file = new URL(`../../mobile/assets/sounds/${tone}.wav`, import.meta.url);
  writeFileSync(file, wavOf(notes.flatMap(samplesOf)));
}
