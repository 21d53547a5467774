import { z } from 'zod';
import { MAX_FEED_PAGE } from '../common/limits.js';

export const feedQuerySchema = z.object({
  cursor: z.string().optional().describe('From the last reply. Leave it out to start.'),
  limit: z.coerce.number().int().min(1).max(MAX_FEED_PAGE).default(MAX_FEED_PAGE),
});

/** What every page of changes holds beside its rows. */
export const feedPageSchema = z.object({
  cursor: z.string().describe('Send this to get the next page or, later, what has changed since.'),
  more: z.boolean(),
  fromStart: z
    .boolean()
    .describe("True on a first page, also after a restored backup or another feed's cursor."),
});
