import { z } from 'zod';
import { MAX_SCANS_PER_REQUEST } from '../common/limits.js';
import { idSchema } from './common.js';
import { questionIdSchema } from './question.js';

export const mediaFieldsSchema = z
  .object({
    scanId: z
      .array(idSchema)
      .max(MAX_SCANS_PER_REQUEST, `Name at most ${MAX_SCANS_PER_REQUEST} scans.`),
    runId: idSchema.nullable(),
    questionId: questionIdSchema,
  })
  .refine(
    ({ scanId, runId }) => (runId ? scanId.length === 0 : scanId.length > 0),
    'Send either scanId or runId.',
  );

export const mediaParamsSchema = z.object({
  ownerId: idSchema.describe("The scan's or run's id."),
  questionId: questionIdSchema,
});
