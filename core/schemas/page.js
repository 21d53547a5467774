import { z } from 'zod';
import { daySchema, orNull } from './common.js';

const USUAL_PAGE = 50;
const LARGEST_PAGE = 200;

export const pageQuerySchema = z.object({
  cursor: z.string().optional().describe('From the last reply. Leave it out for the first page.'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LARGEST_PAGE, `Ask for at most ${LARGEST_PAGE} on a page.`)
    .default(USUAL_PAGE),
});

/** What every page of a list holds beside its items. */
export const pageSchema = z.object({
  cursor: z.string().nullable().describe('Send this to get the next page. Null on the last.'),
  more: z.boolean(),
});

/** Adds the optional `from` and `to` days to an object's schema. */
export function withDays(schema) {
  const days = {
    from: orNull(daySchema).describe("The first day, in the organisation's time zone."),
    to: orNull(daySchema).describe('The last day, inclusive.'),
  };
  return withDaysInOrder(schema.extend(days));
}

export function withDaysInOrder(schema) {
  return schema.refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
}
