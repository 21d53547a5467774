import { z } from 'zod';
import { idSchema, valueSchema } from './common.js';

export const erasureInputSchema = z.object({
  value: valueSchema.describe(
    "The person's code, as scanned or listed, or a lead's e-mail address.",
  ),
  except: z
    .array(idSchema)
    .default([])
    .describe('The `id` of each match to leave alone, where the code means something else.'),
});

const erasureMatchSchema = z.object({
  id: z.string().describe('A database, or a service that has none.'),
  names: z.array(z.string()).describe('That database and its services, or that service.'),
  rows: z.array(z.object({ value: z.string(), response: z.string() })),
  scans: z.int(),
  pictures: z.int(),
});

export const erasureSchema = z.object({ matches: z.array(erasureMatchSchema) });
