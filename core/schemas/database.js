import { z } from 'zod';
import {
  MAX_EXTRA_COLUMNS,
  MAX_NAME_LENGTH,
  MAX_RESPONSE_LENGTH,
  MAX_VALUES_PER_REQUEST,
} from '../common/limits.js';
import { formatCount } from '../common/text.js';
import { orNull, requiredName, text, valueSchema } from './common.js';
import { feedPageSchema } from './feed.js';
import { pageQuerySchema, pageSchema } from './page.js';

export const ROW_STATUSES = ['valid', 'invalid'];

const REASON = 'Why the row is invalid, such as Refunded. A valid row has none.';
const TOO_MANY_VALUES = `Send at most ${formatCount(MAX_VALUES_PER_REQUEST)} values in one request.`;

export const databaseInputSchema = z.object({ name: requiredName('Enter a name.') });

export const databaseSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  rowCount: z.number(),
  columnNames: z.array(z.string()).describe('The columns after value, response and status.'),
});

export const databasesReplySchema = z.object({ databases: z.array(databaseSchema) });

export const columnSchema = z.object({ name: text(MAX_NAME_LENGTH) });

export const columnRenamingSchema = columnSchema.extend({ newName: requiredName('Enter a name.') });

/** A field that is left out keeps what the row has. A column set to '' is cleared. */
export const rowInputSchema = z.object({
  value: valueSchema,
  response: text(MAX_RESPONSE_LENGTH).optional(),
  status: z.enum(ROW_STATUSES).optional(),
  reason: text(MAX_NAME_LENGTH).optional().describe(REASON),
  columns: z
    .record(text(MAX_NAME_LENGTH).min(1), text(MAX_RESPONSE_LENGTH))
    .refine(
      (columns) => Object.keys(columns).length <= MAX_EXTRA_COLUMNS,
      `Use at most ${MAX_EXTRA_COLUMNS} more columns.`,
    )
    .optional(),
});

export const rowsInputSchema = z.object({
  values: z.array(rowInputSchema).max(MAX_VALUES_PER_REQUEST, TOO_MANY_VALUES),
});

export const savedRowsSchema = z.object({ added: z.number(), updated: z.number() });

export const deletedRowsSchema = z.object({ deleted: z.number() });

export const valuesToDeleteSchema = z.object({
  values: z.array(valueSchema).max(MAX_VALUES_PER_REQUEST, TOO_MANY_VALUES),
});

export const rowSchema = z.object({
  value: z.string(),
  response: z.string(),
  status: z.enum(ROW_STATUSES),
  reason: z.string().default('').describe(REASON),
  columns: z.record(z.string(), z.string()),
});

export const rowsPageSchema = feedPageSchema.extend({
  values: z.array(rowSchema.extend({ deleted: z.boolean() })),
  rowCount: z.number().describe('How many rows the database holds in all.'),
});

export const rowSearchSchema = pageQuerySchema.extend({
  q: orNull(valueSchema).describe('Any part of a value, a response or a further column.'),
  status: orNull(z.enum(ROW_STATUSES)),
  from: orNull(valueSchema).describe('Leaves out the values that sort before this one.'),
});

export const foundRowsSchema = pageSchema.extend({
  values: z.array(rowSchema),
  total: z.number(),
});
