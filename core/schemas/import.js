import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_VALUE_LENGTH } from '../common/limits.js';
import { text } from './common.js';
import { ROW_STATUSES, rowSchema } from './database.js';

/** The header, and up to 50 lines above it. */
export const TOP_LINES = 51;
const MOST_RESPONSE_COLUMNS = 10;

const heading = text(MAX_VALUE_LENGTH).min(1);
const statusWords = z.array(text(MAX_NAME_LENGTH));

/** Which of a file's columns holds what. Columns are named by the file's own headings. */
const mappingSchema = z.object({
  sheet: text(MAX_NAME_LENGTH).nullable().describe("The name of a workbook's sheet."),
  headerLine: z
    .int()
    .min(0)
    .max(TOP_LINES)
    .describe('0 for a file without a header, whose columns are "Column 1" and so on.'),
  valueColumn: heading,
  secondValueColumn: heading.nullable().describe('Gives the code where the first is empty.'),
  secondValueUse: z
    .enum(['fallback', 'anotherCode'])
    .describe('With anotherCode, both codes of a line find its row.'),
  responseColumns: z
    .array(heading)
    .max(MOST_RESPONSE_COLUMNS, `Join at most ${MOST_RESPONSE_COLUMNS} columns.`)
    .describe('Joined with spaces.'),
  groupColumn: heading
    .nullable()
    .describe('A line with the same cell here as the line above shares its title and status.'),
  statusColumn: heading.nullable(),
  validWords: statusWords,
  invalidWords: statusWords,
  reasonColumn: heading.nullable().describe('Says why a row is invalid, in place of its status.'),
  columns: z.array(z.object({ heading, name: heading })).describe('The further columns to keep.'),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).nullable().describe('How to read 03/04/2027.'),
});

function parseJson(json, context) {
  try {
    return JSON.parse(json);
  } catch (error) {
    context.addIssue({ code: 'custom', message: `Must be JSON. ${error.message}` });
    return z.NEVER;
  }
}

export const importQuerySchema = z.object({
  preview: z.stringbool().default(false).describe('Say what would happen, storing nothing.'),
  valueColumn: text(MAX_VALUE_LENGTH).optional().describe('The heading above the codes.'),
  statusColumn: text(MAX_VALUE_LENGTH)
    .optional()
    .describe('The heading above the statuses. Empty for none.'),
  missing: z
    .enum(['keep', 'invalid', 'delete'])
    .default('keep')
    .describe('What becomes of stored rows that the file lacks.'),
  mapping: z
    .string()
    .transform(parseJson)
    .pipe(mappingSchema.partial().strict())
    .optional()
    .describe("Any fields of a preview's `mapping`, as JSON."),
});

export const importReplySchema = z.object({
  added: z.number(),
  updated: z.number(),
  missing: z.number().describe('How many stored rows the file lacks.'),
  skipped: z.array(z.object({ line: z.number(), reason: z.string() })),
});

export const importPreviewSchema = importReplySchema.extend({
  unchanged: z.number(),
  columnNames: z.array(z.string()).describe('The columns kept beside value, response and status.'),
  sample: z
    .array(rowSchema.extend({ line: z.number(), change: z.enum(['new', 'changed', 'unchanged']) }))
    .describe('The first rows as they would be stored.'),
  missingSample: z.array(rowSchema.pick({ value: true, response: true })),
  file: z.object({
    sheets: z.array(z.string()),
    lines: z.array(z.object({ line: z.number(), text: z.string() })).describe('The first lines.'),
    columns: z
      .array(z.object({ heading: z.string(), cells: z.array(z.string()) }))
      .describe("The file's own headings, each with its first cells."),
  }),
  mapping: mappingSchema,
  statusWords: z.array(
    z.object({ word: z.string(), count: z.number(), status: z.enum(ROW_STATUSES).nullable() }),
  ),
  needsDateOrder: z.boolean().describe('Whether rows are skipped for want of a `dateOrder`.'),
  question: z.string().nullable().describe('Send the mapping with the import to answer yes.'),
  problem: z.string().nullable().describe('Why nothing can be stored with this mapping.'),
});
