import { z } from 'zod';
import { parseJson } from '../common/parseJson.js';
import { MAX_RESPONSE_LENGTH } from '../common/limits.js';
import { storableText } from '../common/text.js';
import { text } from './common.js';

/**
 * The text that a customer's `onlineUrl` must answer with. Only `valid` can make it unusable: a
 * response that is too long for a card is cut, and one that is not text is left out.
 */
export const customerReplySchema = z.preprocess(
  parseJson,
  z.object({
    valid: z.boolean(),
    response: z
      .string()
      .catch('')
      .transform((response) => storableText(response.slice(0, MAX_RESPONSE_LENGTH))),
  }),
);

export const onlineAnswerSchema = z.object({
  valid: z.boolean(),
  response: text(MAX_RESPONSE_LENGTH).default(''),
  validatedBy: z.enum(['server', 'third-party']).default('third-party'),
});
