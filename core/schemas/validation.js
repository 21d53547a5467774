import { z } from 'zod';
import { MAX_RESPONSE_LENGTH } from '../limits.js';
import { storableText } from '../text.js';
import { idSchema, text, valueSchema } from './common.js';

/** What a customer's `onlineUrl` must answer. A response too long for a card is cut, not refused. */
export const customerReplySchema = z.object({
  valid: z.boolean(),
  response: z
    .string()
    .nullish()
    .transform((response) => storableText((response ?? '').slice(0, MAX_RESPONSE_LENGTH))),
});

export const onlineAnswerSchema = z.object({
  valid: z.boolean(),
  response: text(MAX_RESPONSE_LENGTH).default(''),
  validatedBy: z.enum(['server', 'third-party']).default('third-party'),
});

export const validationRequestSchema = z.object({ serviceId: idSchema, value: valueSchema });
