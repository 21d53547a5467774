import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { responseText, RESULT_ICONS } from '@scanstead/client/scanFacts.js';
import { strings } from '../../locales/index.js';

const TONES_GRAVEST_FIRST = ['bad', 'caution', 'good', 'neutral'];

/** The `{ word, tone, icon }` that an outcome of `saveReads` is shown with. */
export function verdictOf({ scan }) {
  if (!scan) return { word: strings.scan.notSaved, tone: 'bad', icon: 'ban' };
  if (scan.voided) return { word: strings.scan.undone, tone: 'neutral', icon: 'arrow-undo' };
  const tone = toneOfScan(scan);
  const isWarned = tone === 'caution' && scan.result !== 'duplicate';
  const icon = isWarned ? 'warning' : RESULT_ICONS[scan.result];
  return { word: RESULT_LABELS[scan.result], tone, icon };
}

/** What there is to say about an outcome besides its word, the most pressing first. */
export function remarksOn({ scan, refusal }) {
  if (refusal) return [refusal.message];
  const { result, warning, reason } = scan;
  const response = responseText(scan);
  return (result === 'invalid' ? [reason, response] : [warning, response, reason]).filter(Boolean);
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
