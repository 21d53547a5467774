import { IANAZone } from 'luxon';
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PATTERN_LENGTH, MAX_VALUE_LENGTH } from '../common/limits.js';
import { patternProblem } from '../common/patterns.js';
import { formatCount, storableText } from '../common/text.js';

const MAX_URL_LENGTH = 2_000;
export const IN_UTC_WITH_MS = /\.\d{3}Z$/;
const LATEST_INSTANT = Date.UTC(3000, 0);

/** Text from outside, made safe for both databases. */
export function text(maxLength) {
  return z
    .string()
    .max(maxLength, { error: `Use at most ${formatCount(maxLength)} characters.`, abort: true })
    .overwrite(storableText);
}

export function requiredName(messageWhenEmpty) {
  return text(MAX_NAME_LENGTH).trim().min(1, messageWhenEmpty);
}

/** A field that forms leave as '' and scripts leave out. Both come out as null. */
export function orNull(schema) {
  return z.preprocess((value) => (value === '' ? null : value), schema.nullable()).default(null);
}

export const idSchema = z.guid('Must be a UUID.').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const valueSchema = text(MAX_VALUE_LENGTH).min(1, 'Enter a value.');

export const daySchema = z.iso
  .date({ error: 'Enter a day as YYYY-MM-DD.', abort: true })
  .refine(isInRange, 'Enter a day between the years 1970 and 2999.');

export const isoTimeSchema = z.iso.datetime({
  offset: true,
  error: 'Write a time like 2027-07-10T18:00:00+02:00, or with Z for UTC.',
  abort: true,
});

/** Comes out in UTC with milliseconds, so that instants can be compared as text. */
export const instantSchema = isoTimeSchema
  .refine(isInRange, { error: 'Must be between the years 1970 and 2999.', abort: true })
  .overwrite((instant) =>
    IN_UTC_WITH_MS.test(instant) ? instant : new Date(instant).toISOString(),
  );

function isInRange(instant) {
  const time = Date.parse(instant);
  return time >= 0 && time < LATEST_INSTANT;
}

/** JavaScript takes BST for Bangladesh, and PostgreSQL has no zone of such a name. */
const ZONE_ABBREVIATION = /^(?!UTC|GMT|CET|EET|WET)[A-Z]{3}$/i;

export const timeZoneSchema = text(MAX_NAME_LENGTH).refine(
  (zone) => IANAZone.isValidZone(zone) && !ZONE_ABBREVIATION.test(zone),
  'Enter a time zone such as Europe/Berlin.',
);

export const webAddressSchema = text(MAX_URL_LENGTH)
  .trim()
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter a full address, starting with https://' }));

export const patternSchema = text(MAX_PATTERN_LENGTH).superRefine((pattern, context) => {
  const message = patternProblem(pattern);
  if (message) context.addIssue({ code: 'custom', message });
});

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The path of the field at fault, when there is one.'),
});

/** The first thing that zod found wrong, in the shape of the API's errors. */
export function describeIssues([{ path, message }]) {
  const field = path.join('.');
  if (!field) return { code: 'invalid_input', message };
  return { code: 'invalid_input', message: `${field}: ${message}`, field };
}
