import { matchesWhole } from '@scanstead/core/patterns.js';
import { spellTypedRead } from '@scanstead/core/reads.js';
import { REASONS } from '@scanstead/core/results.js';
import { namedSymbologies, ruleAllows } from '@scanstead/core/rules.js';
import { patternSchema } from '@scanstead/core/schemas/common.js';
import { UNKNOWN_SYMBOLOGY } from '@scanstead/core/symbologies.js';
import { ruleText } from './ruleList.js';

export const SAMPLE_FIELD = {
  label: 'Try a sample value',
  placeholder: 'Nothing is stored',
};

/** What the editor's rules and mask make of a typed value, as a banner's `{ tone, message }`. */
export function trySample(service, sample) {
  if (sample.trim() === '') return { message: null };
  const read = spellTypedRead(sample, '', namedSymbologies(service));

  const broken = service.rules.find((rule) => !ruleAllows(rule, read));
  if (broken) return { tone: 'caution', message: `Ignored by the rule: ${ruleText(broken)}` };
  if (service.validation !== 'mask') return { tone: 'good', message: passedText(service, read) };

  const mask = patternSchema.safeParse(service.maskPattern ?? '');
  if (mask.error) return { tone: 'bad', message: mask.error.issues[0].message };
  if (matchesWhole(mask.data, read.value)) return { tone: 'good', message: 'Valid' };
  return { tone: 'bad', message: `Invalid: ${REASONS.patternMismatch}` };
}

function passedText(service, { symbology }) {
  const isTypeUntried = symbology === UNKNOWN_SYMBOLOGY && namedSymbologies(service).length > 0;
  return isTypeUntried
    ? 'Passes the rules, if its barcode is of the right type'
    : 'Passes the rules';
}
