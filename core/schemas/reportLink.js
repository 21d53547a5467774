import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { idSchema, orNull, text } from './common.js';

const MOST_DAYS = 366;

export const reportLinkInputSchema = z.object({
  serviceId: idSchema,
  view: text(MAX_NAME_LENGTH).describe("One of the ids in the report's `views`."),
  days: orNull(z.int().min(1).max(MOST_DAYS)).describe(
    "How many days up to the day of reading. Without it, the report's usual period.",
  ),
});

export const reportLinkSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
  view: z.string(),
  viewTitle: z.string(),
  days: z.int().nullable(),
  ending: z.string().describe("The last characters of the link's secret."),
  createdBy: z.string(),
  createdAt: z.string(),
  lastReadAt: z.string().nullable(),
});

export const newReportLinkSchema = reportLinkSchema.extend({
  url: z.string().describe('Shown only this once.'),
});

export const reportLinksSchema = z.object({ links: z.array(reportLinkSchema) });
