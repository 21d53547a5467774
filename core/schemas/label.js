import { z } from 'zod';
import { MAX_VALUES_PER_REQUEST } from '../common/limits.js';
import { formatCount } from '../common/text.js';
import { findSheet, LABEL_SHEETS, labelsOn } from '../labels/sheets.js';
import { text } from './common.js';
import { rowSearchSchema } from './database.js';

export const MAX_LABELS = 1_000;
export const MAX_DIGITS = 9;
const MAX_PREFIX_LENGTH = 40;
const HIGHEST_NUMBER = 10 ** MAX_DIGITS - 1;

function wholeNumber(least, most) {
  const message = `Enter a whole number from ${least} to ${formatCount(most)}.`;
  return z.int(message).min(least, message).max(most, message);
}

export const numberedCodesSchema = z.object({
  prefix: text(MAX_PREFIX_LENGTH)
    .overwrite((prefix) => prefix.trimStart())
    .default(''),
  first: wholeNumber(0, HIGHEST_NUMBER),
  count: wholeNumber(1, MAX_VALUES_PER_REQUEST),
  digits: wholeNumber(1, MAX_DIGITS).describe('Zeros fill each number up to this length.'),
});

export const addedCodesSchema = z.object({
  added: z.number(),
  alreadyStored: z.number().describe('These are left as they were.'),
});

export const nextNumberSchema = z.object({ first: z.number(), digits: z.number() });

export const labelQuerySchema = rowSearchSchema
  .pick({ q: true, status: true, from: true })
  .extend({
    sheet: z.enum(LABEL_SHEETS.map(({ id }) => id)).describe("Avery's product number."),
    symbology: z.enum(['qr', 'code128']).default('qr'),
    startAt: z.coerce
      .number('Enter a number.')
      .default(1)
      .describe('The first free label of a part-used sheet, counted from 1 along each row.'),
    skip: z.coerce.number().int().min(0).default(0).describe('How many values to leave out first.'),
  })
  .superRefine(({ sheet, startAt }, context) => {
    const { error } = wholeNumber(1, labelsOn(findSheet(sheet))).safeParse(startAt);
    if (error) context.addIssue({ ...error.issues[0], path: ['startAt'] });
  });

export const labelsReplySchema = z.object({
  html: z.string().describe('A whole document that loads nothing, with a page for each sheet.'),
  count: z.number().describe(`How many labels it holds: at most ${formatCount(MAX_LABELS)}.`),
  more: z.boolean().describe('Whether further values match. Ask for them with `skip`.'),
});
