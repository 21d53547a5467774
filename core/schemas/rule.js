import { z } from 'zod';
import { MAX_PATTERN_LENGTH } from '../limits.js';
import { text } from './common.js';

export const RULE_FIELDS = ['symbology', 'prefix', 'regex', 'length'];
export const RULE_OPERATORS = ['equals', 'startsWith', 'matches', 'between'];

export const ruleSchema = z.object({
  field: z.enum(RULE_FIELDS),
  op: z.enum(RULE_OPERATORS),
  value: text(MAX_PATTERN_LENGTH).min(1, 'Enter a value.'),
});

export const symbologySchema = text(MAX_PATTERN_LENGTH);
