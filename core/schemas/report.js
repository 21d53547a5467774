import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { daySchema, idSchema, instantSchema, orNull, text, valueSchema } from './common.js';
import { withDaysInOrder } from './page.js';
import { RUN_STATES } from './run.js';

export const reportQuerySchema = withDaysInOrder(
  z.object({
    from: orNull(daySchema).describe(
      "The first day, counted from the hour the service's day starts.",
    ),
    to: orNull(daySchema).describe('The last day, inclusive.'),
    at: orNull(instantSchema).describe('Report as things stood at this time, as for a fire roll.'),
    runId: orNull(idSchema),
    code: orNull(valueSchema).describe("Only this code's lines, as for one asset's history."),
    view: orNull(text(MAX_NAME_LENGTH)).describe(
      'One of the ids in `views`. By default the first.',
    ),
    page: z.coerce.number().pipe(z.int32().min(1)).default(1),
  }),
);

export const NUMERIC_TYPES = ['number', 'money', 'percent', 'minutes'];

const typeSchema = z
  .enum(['text', ...NUMERIC_TYPES, 'time', 'day', 'link'])
  .describe('Money is exact text such as "-3.30", a time is ISO 8601, and a link opens a picture.');

const cellSchema = z.union([z.string(), z.number(), z.null()]);
const toneSchema = z.enum(['good', 'warning', 'bad']).nullable();

const figureSchema = z.object({
  id: z.string(),
  label: z.string(),
  type: typeSchema,
  value: cellSchema,
  tone: toneSchema,
});

const chartSchema = z.object({
  title: z.string(),
  series: z.array(z.object({ key: z.string(), label: z.string(), type: typeSchema })),
  points: z.array(z.object({ label: z.string(), values: z.record(z.string(), z.number()) })),
});

const columnSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: typeSchema,
  signed: z.boolean().describe('A difference, shown with its plus sign.'),
  blank: z.string().describe('What a null cell means, such as "Not listed".'),
});

const lineSchema = z.object({
  cells: z.record(z.string(), cellSchema),
  code: z.string().nullable(),
  scanId: z.string().nullable(),
  runId: z.string().nullable(),
  tone: toneSchema.describe('The tone of the `status` cell.'),
  correction: z.string().describe('Who voided or entered its scan by hand, when and why.'),
});

const phoneSchema = z.object({
  deviceId: z.string(),
  username: z.string(),
  station: z.string(),
  syncedAt: z.string(),
  unsent: z.number().describe('How many scans it still held then.'),
});

export const reportSchema = z.object({
  today: z.string().describe("The service's current day."),
  from: z.string().nullable().describe('The first day reported on. Null means from the start.'),
  to: z.string().nullable(),
  runs: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        startedAt: z.string(),
        state: z.enum(RUN_STATES),
      }),
    )
    .describe("The period's latest runs."),
  figures: z.array(figureSchema),
  chart: chartSchema.nullable(),
  views: z.array(z.object({ id: z.string(), title: z.string() })),
  view: z.string(),
  table: z.object({
    columns: z.array(columnSchema),
    rows: z.array(lineSchema),
    page: z.number(),
    pageSize: z.number(),
    total: z.number(),
  }),
  unsyncedPhones: z.array(phoneSchema).describe('Phones that may hold more scans of the period.'),
});
