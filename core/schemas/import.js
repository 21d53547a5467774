import { z } from 'zod';
import { rowSchema } from './database.js';

export const importReplySchema = z.object({
  added: z.number(),
  updated: z.number(),
  skipped: z.array(z.object({ line: z.number(), reason: z.string() })),
});

export const importPreviewSchema = importReplySchema.extend({
  unchanged: z.number(),
  columnNames: z.array(z.string()).describe("The file's columns after value, response and status."),
  sample: z
    .array(rowSchema.extend({ line: z.number(), change: z.enum(['new', 'changed', 'unchanged']) }))
    .describe('The first rows as they would be stored.'),
});
