import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { responseText, RESULT_ICONS } from '@scanstead/client/scanFacts.js';
import { strings } from '../locales/index.js';

const TONES_GRAVEST_FIRST = ['bad', 'warning', 'good', 'neutral'];

/** The `{ word, tone, icon }` that an outcome of `saveReads` is shown with. */
export function verdictOf({ scan, refusal }) {
  if (!scan) {
    const isUnavailable = refusal?.code === 'service_unavailable';
    const word = isUnavailable ? strings.scan.notAvailable : strings.scan.notSaved;
    return { word, tone: 'bad', icon: 'ban' };
  }
  if (scan.voided) return { word: strings.scan.undone, tone: 'neutral', icon: 'arrow-undo' };
  const tone = toneOfScan(scan);
  const isWarned = tone === 'warning' && scan.result !== 'duplicate';
  const icon = isWarned ? 'warning' : RESULT_ICONS[scan.result];
  return { word: RESULT_LABELS[scan.result], tone, icon };
}

/** What there is to say about an outcome besides its word, the most pressing first. */
export function remarksOn({ scan, refusal }) {
  if (refusal) return [refusal.message];
  const { result, warning, reason } = scan;
  const response = responseText(scan);
  const remarks = result === 'invalid' ? [reason, response] : [warning, response, reason];
  return [scan.uncheckedReason, ...remarks].filter(Boolean);
}

/** Whether the operator is offered Record anyway or Skip. */
export function offersRecordAnyway({ duplicates }, { scan }) {
  const isOpen = scan?.result === 'duplicate' && !scan.recordedAnyway && !scan.voided;
  return duplicates === 'warn' && isOpen;
}

/** Whether the operator must decide before the next scan. An unchecked scan stands without a Retry. */
export function needsChoice(service, outcome) {
  const needsRetry = Boolean(outcome.canRetry) && !outcome.scan.unchecked;
  return needsRetry || offersRecordAnyway(service, outcome);
}

/** Each kind of verdict among the outcomes with a `label` such as "9 valid", gravest first. */
export function countVerdicts(outcomes) {
  const counts = new Map();
  for (const verdict of outcomes.map(verdictOf)) {
    const kind = `${verdict.word} ${verdict.tone}`;
    const count = (counts.get(kind)?.count ?? 0) + 1;
    const label = strings.scan.batch.count(count, verdict.word);
    counts.set(kind, { ...verdict, kind, count, label });
  }
  const gravity = ({ tone }) => TONES_GRAVEST_FIRST.indexOf(tone);
  return [...counts.values()].sort((one, other) => gravity(one) - gravity(other));
}

/** What a screen reader says for the outcomes of one capture. */
export function spokenText(outcomes) {
  const [first] = outcomes;
  const sentences =
    outcomes.length === 1
      ? [verdictOf(first).word, ...remarksOn(first)]
      : countVerdicts(outcomes).map(({ label }) => label);
  return sentences.join('. ');
}
