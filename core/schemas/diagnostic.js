import { z } from 'zod';

export const MAX_FRAMES = 20;
export const MAX_ISSUES = 5;

export const errorNameSchema = z.string().regex(/^[A-Za-z]{0,40}Error$/);

export const frameSchema = z
  .string()
  .regex(/^[\w.-]{1,80}\.(js|jsx|bundle|jsbundle):\d{1,9}:\d{1,9}$/)
  .describe('A place in the code, as file:line:column.');

export const issueSchema = z
  .string()
  .regex(/^[a-z_]{1,30}:[A-Za-z*.]{0,100}$/)
  .describe('How a reply differed from its schema, and where, as in invalid_type:scans.*.result.');

/** No field takes free text. An error's message is left out, since it can quote a name or a code. */
export const diagnosticSchema = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  errorName: errorNameSchema,
  frames: z.array(frameSchema).max(MAX_FRAMES),
  issues: z.array(issueSchema).max(MAX_ISSUES).default([]),
});
