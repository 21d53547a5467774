import { namedSymbologies, ruleAllows } from '@scanstead/core/barcodes/rules.js';
import { UNKNOWN_SYMBOLOGY } from '@scanstead/core/barcodes/symbologies.js';
import { runScanChecks } from '@scanstead/core/checks/runChecks.js';
import { patternSchema } from '@scanstead/core/schemas/common.js';
import { checkByMethod, wantsOnlineAnswer } from '@scanstead/core/verdict/methods.js';
import { RESULT_LABELS } from '../labels.js';
import { checkText } from './conditionText.js';
import { ruleText } from './ruleList.js';

/**
 * What the editor's rules, method and checks make of a scan, as a banner's `{ tone, message }`.
 * `facts` are its `service`, `scan`, `row` and `timeZone`. Nobody's server is asked.
 */
export function trySample(given) {
  const facts = { ...given, databaseIsComplete: true, decidedBy: 'server' };
  const { service, scan, row } = facts;
  const broken = service.rules.find((rule) => !ruleAllows(rule, scan));
  if (broken) return { tone: 'warning', message: `Ignored by the rule: ${ruleText(broken)}` };

  const { error } = patternSchema.safeParse(service.maskPattern ?? '');
  if (service.validation === 'mask' && error) {
    return { tone: 'bad', message: error.issues[0].message };
  }

  const checked = wantsOnlineAnswer(service, row) ? null : checkByMethod(facts);
  if (checked?.result === 'invalid') return { tone: 'bad', message: `Invalid: ${checked.reason}` };
  return appliedChecks(facts) ?? { tone: 'good', message: passedText(facts, checked) };
}

function appliedChecks(facts) {
  const applied = runScanChecks(facts);
  const explain = ({ check, message }) =>
    `${message} (${checkText(check, facts.service.questions)})`;
  const refusal = applied.find(({ outcome }) => outcome === 'refuse');
  if (refusal) return { tone: 'bad', message: `Invalid: ${explain(refusal)}` };
  if (applied.length === 0) return null;
  return { tone: 'warning', message: `Warning: ${applied.map(explain).join('. ')}` };
}

function passedText({ service, scan }, checked) {
  const text = checked ? RESULT_LABELS[checked.result] : 'Goes on to the online check';
  const isTypeUntried =
    scan.symbology === UNKNOWN_SYMBOLOGY && namedSymbologies(service).length > 0;
  return isTypeUntried ? `${text}, if its barcode is of the right type` : text;
}
