import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_VALUE_LENGTH } from '../common/limits.js';
import { formatCount } from '../common/text.js';
import { IN_UTC_WITH_MS, isoTimeSchema, text } from './common.js';
import { answersSchema } from './question.js';

const MAX_RECORD_KEYS = 100;
const MAX_RECORD_LENGTH = 32_000;
const MAX_ANSWERS_LENGTH = 100_000;
const LATEST_TIME = Date.UTC(2999, 11, 31);

export const name = text(MAX_NAME_LENGTH);
export const words = text(MAX_VALUE_LENGTH);

function totalLength(values) {
  return values.reduce((sum, value) => sum + String(value).length, 0);
}

function limitedRecord(valueSchema) {
  return z
    .record(name, valueSchema)
    .refine((record) => Object.keys(record).length <= MAX_RECORD_KEYS, {
      error: `Use at most ${MAX_RECORD_KEYS} keys.`,
      abort: true,
    })
    .refine(
      (record) => totalLength(Object.values(record)) <= MAX_RECORD_LENGTH,
      `Use at most ${formatCount(MAX_RECORD_LENGTH)} characters in all.`,
    );
}

export const textRecord = limitedRecord(words);

export const flatRecord = limitedRecord(
  z.union(
    [words, z.number(), z.boolean(), z.null()],
    `Must be text of at most ${formatCount(MAX_VALUE_LENGTH)} characters, a number, a boolean or null.`,
  ),
);

export const limitedAnswers = answersSchema.refine(
  (answers) => totalLength(answers.map(({ value }) => value)) <= MAX_ANSWERS_LENGTH,
  `Use at most ${formatCount(MAX_ANSWERS_LENGTH)} characters in all.`,
);

/** Whether a time is inside the years that can be stored. `deviceTime` moves any other to their edge. */
export function isStorableTime(time) {
  const milliseconds = Date.parse(time);
  return milliseconds > 0 && milliseconds < LATEST_TIME;
}

/** A time from a device's clock, which is never refused for being wrong. Comes out in UTC. */
export const deviceTime = isoTimeSchema.overwrite((time) => {
  if (IN_UTC_WITH_MS.test(time) && isStorableTime(time)) return time;
  return new Date(Math.min(Math.max(Date.parse(time), 0), LATEST_TIME)).toISOString();
});
