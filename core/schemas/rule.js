import { z } from 'zod';
import { operatorsOf, RULE_FIELDS, ruleValueProblem, symbologyProblem } from '../barcodes/rules.js';
import { SYMBOLOGY_IDS, symbologyIdOf } from '../barcodes/symbologies.js';
import { MAX_NAME_LENGTH, MAX_PATTERN_LENGTH } from '../common/limits.js';
import { text } from './common.js';

const RULE_OPERATORS = ['equals', 'startsWith', 'matches', 'between'];

export const ruleFields = z.object({
  field: z.enum(RULE_FIELDS),
  op: z.enum(RULE_OPERATORS),
  value: text(MAX_PATTERN_LENGTH).min(1, { error: 'Enter a value.', abort: true }),
});

export const ruleSchema = ruleFields.superRefine((rule, context) => {
  const operators = operatorsOf(rule.field);
  if (!operators.includes(rule.op)) {
    const message = `A ${rule.field} rule takes ${operators.join(' or ')}.`;
    context.addIssue({ code: 'custom', path: ['op'], message });
    return;
  }
  const message = ruleValueProblem(rule);
  if (message) context.addIssue({ code: 'custom', path: ['value'], message });
});

/** Takes an id or a name such as "EAN-13", and gives the id. */
export const symbologySchema = text(MAX_NAME_LENGTH)
  .refine(symbologyIdOf, { error: ({ input }) => symbologyProblem(input), abort: true })
  .overwrite(symbologyIdOf)
  .describe(`One of: ${SYMBOLOGY_IDS.join(', ')}.`);
