import { z } from 'zod';
import {
  MAX_EXTRA_COLUMNS,
  MAX_NAME_LENGTH,
  MAX_RESPONSE_LENGTH,
  MAX_VALUES_PER_REQUEST,
} from '../limits.js';
import { formatCount } from '../text.js';
import { orNull, requiredName, text, valueSchema } from './common.js';
import { feedPageSchema } from './feed.js';
import { pageQuerySchema, pageSchema } from './page.js';

export const VALUE_STATUSES = ['valid', 'invalid'];

const TOO_MANY_VALUES = `Send at most ${formatCount(MAX_VALUES_PER_REQUEST)} values in one request.`;

export const databaseInputSchema = z.object({ name: requiredName('Enter a name.') });

export const databaseSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  rowCount: z.number(),
  columnNames: z.array(z.string()).describe('The columns after value, response and status.'),
});

/** A field that is left out keeps what the row has. A column set to '' is cleared. */
export const valueInputSchema = z.object({
  value: valueSchema,
  response: text(MAX_RESPONSE_LENGTH).optional(),
  status: z.enum(VALUE_STATUSES).optional(),
  columns: z
    .record(text(MAX_NAME_LENGTH).min(1), text(MAX_RESPONSE_LENGTH))
    .refine(
      (columns) => Object.keys(columns).length <= MAX_EXTRA_COLUMNS,
      `Use at most ${MAX_EXTRA_COLUMNS} more columns.`,
    )
    .optional(),
});

export const valuesInputSchema = z.object({
  values: z.array(valueInputSchema).max(MAX_VALUES_PER_REQUEST, TOO_MANY_VALUES),
});

export const valuesToDeleteSchema = z.object({
  values: z.array(valueSchema).max(MAX_VALUES_PER_REQUEST, TOO_MANY_VALUES),
});

export const rowSchema = z.object({
  value: z.string(),
  response: z.string(),
  status: z.enum(VALUE_STATUSES),
  columns: z.record(z.string(), z.string()),
});

export const valuesPageSchema = feedPageSchema.extend({
  values: z.array(rowSchema.extend({ deleted: z.boolean() })),
  rowCount: z.number().describe('How many rows the database holds in all.'),
});

export const valueSearchSchema = pageQuerySchema.extend({
  q: orNull(valueSchema).describe('Any part of a value, a response or a further column.'),
  status: orNull(z.enum(VALUE_STATUSES)),
});

export const foundValuesSchema = pageSchema.extend({
  values: z.array(rowSchema),
  total: z.number(),
});
