/** A scan in people's words, for phone and console. Times are on the organisation's clock. */

import { dayOf, localTime } from '@scanstead/core/common/days.js';
import { REASONS } from '@scanstead/core/verdict/results.js';

/** Five decimals of a degree are about a metre. */
const DEGREE_DECIMALS = 5;

/** Names of Ionicons. */
export const RESULT_ICONS = {
  valid: 'checkmark-circle',
  invalid: 'close-circle',
  duplicate: 'copy',
  recorded: 'document-text',
};

const CHECKERS = {
  server: 'Checked by the server',
  'third-party': 'Checked by your own server',
  mask: 'Checked against the pattern',
};

/** "10 Jul 2027, 18:00:05". */
export function momentText(instant, timeZone) {
  return localTime(instant, timeZone).toFormat('d MMM yyyy, HH:mm:ss');
}

/** Who gave the verdict. The phone that made the scan passes "this phone". */
export function checkedText({ result, reason, validatedBy, unchecked }, phoneName = 'the phone') {
  if (unchecked) return 'Not checked online';
  if (result === 'recorded') {
    const wasMeantToCheck = [REASONS.validatedOffline, REASONS.listDownloading].includes(reason);
    return wasMeantToCheck ? `Recorded on ${phoneName} only` : 'Recorded without a check';
  }
  return CHECKERS[validatedBy] ?? `Checked on ${phoneName}`;
}

/** The response, or '' where it is also the reason, as for a row that is marked invalid. */
export function responseText({ response, reason }) {
  return response === reason ? '' : response;
}

export function hasPlace({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

/** "52.52000, 13.40500 (±12 m)", or "No location". */
export function placeText({ lat, lng, accuracyM }) {
  if (!hasPlace({ lat, lng })) return 'No location';
  const degrees = `${lat.toFixed(DEGREE_DECIMALS)}, ${lng.toFixed(DEGREE_DECIMALS)}`;
  return accuracyM ? `${degrees} (±${Math.ceil(accuracyM)} m)` : degrees;
}

/** "Used 18:00 at North gate by anna", with the date if that was another day. Otherwise ''. */
export function earlierScanText(scan, timeZone, options) {
  return scan.lastUse ? `Used ${otherScanText(scan.lastUse, scan, timeZone, options)}` : '';
}

/** Names the other of two entries with one code. Otherwise ''. */
export function otherEntryText(scan, timeZone) {
  const other = scan.conflictWith;
  if (!other) return '';
  return `${scan.conflict ? 'First used' : 'Used again'} ${otherScanText(other, scan, timeZone)}`;
}

function otherScanText(other, { scannedAt }, timeZone, { withAccount = true } = {}) {
  const isSameDay = dayOf(other.scannedAt, timeZone) === dayOf(scannedAt, timeZone);
  const format = isSameDay ? 'HH:mm' : 'd MMM yyyy, HH:mm';
  const when = localTime(other.scannedAt, timeZone).toFormat(format);
  const where = other.station ? ` at ${other.station}` : '';
  const who = withAccount ? ` by ${other.username}` : '';
  return when + where + who;
}

const MARKS = [
  {
    id: 'erased',
    label: 'Erased',
    tone: 'neutral',
    icon: 'trash',
    appliesTo: (scan) => scan.erased,
    explain: ({ voided }) => `Its contents were erased by ${voided.by}.`,
  },
  {
    id: 'voided',
    label: 'Voided',
    tone: 'neutral',
    icon: 'arrow-undo',
    appliesTo: (scan) => scan.voided && !scan.erased,
    explain: ({ voided }) => withReason(`Voided by ${voided.by}`, voided.reason),
  },
  {
    id: 'conflict',
    label: 'Conflict',
    tone: 'bad',
    icon: 'warning',
    appliesTo: (scan) => scan.conflict,
    explain: (scan) => withReason('Accepted, but it should have been refused', scan.conflictReason),
  },
  {
    id: 'usedAgain',
    label: 'Used again',
    tone: 'warning',
    icon: 'copy',
    appliesTo: (scan) => scan.conflictWith && !scan.conflict,
    explain: () => 'This entry came first. The code was accepted again later.',
  },
  {
    id: 'unchecked',
    label: 'Unchecked',
    tone: 'warning',
    icon: 'cloud-offline',
    appliesTo: (scan) => scan.unchecked,
    explain: (scan) => scan.uncheckedReason || 'The online check gave no usable answer.',
  },
  {
    id: 'timeUncertain',
    label: 'Time uncertain',
    tone: 'warning',
    icon: 'time',
    appliesTo: (scan) => scan.timeUncertain,
    explain: () => "The phone's clock was wrong, so this is the nearest possible time.",
  },
  {
    id: 'overLimit',
    label: 'Over limit',
    tone: 'warning',
    icon: 'speedometer',
    appliesTo: (scan) => scan.overLimit,
    explain: () => 'Stored after the monthly scan limit was reached.',
  },
  {
    id: 'recordedAnyway',
    label: 'Recorded anyway',
    tone: 'warning',
    icon: 'checkmark-done',
    appliesTo: (scan) => scan.recordedAnyway,
    explain: () => 'The operator saw that it was a duplicate and accepted it.',
  },
  {
    id: 'unanswered',
    label: 'Unanswered',
    tone: 'warning',
    icon: 'help-circle',
    appliesTo: (scan) => scan.unanswered && !scan.voided,
    explain: () => "This scan's questions have not been answered.",
  },
  {
    id: 'missed',
    label: 'Added by hand',
    tone: 'neutral',
    icon: 'create',
    appliesTo: (scan) => scan.missed,
    explain: (scan) => withReason(`Added afterwards by ${scan.username}`, scan.note),
  },
  {
    id: 'noLocation',
    label: 'No location',
    tone: 'neutral',
    icon: 'location-outline',
    appliesTo: (scan) => !hasPlace(scan),
    explain: () => 'Location was off or not yet known.',
  },
];

/** What is worth knowing beside the result, gravest first: `{ id, label, tone, icon, explanation }`. */
export function marksOf(scan) {
  return MARKS.filter(({ appliesTo }) => appliesTo(scan)).map(
    ({ appliesTo, explain, ...mark }) => ({ ...mark, explanation: explain(scan) }),
  );
}

/** The marks for a list, where "No location" would stand on every row of a phone without GPS. */
export function notableMarksOf(scan) {
  return marksOf(scan).filter(({ id }) => id !== 'noLocation');
}

function withReason(sentence, reason) {
  return reason ? `${sentence}: ${reason}` : `${sentence}.`;
}

/** Each answer with the `prompt` and `type` of its question, which may since have been removed. */
export function describeAnswers(answers, service) {
  const questions = [...(service?.questions ?? []), ...(service?.archivedQuestions ?? [])];
  return answers.map((answer) => {
    const question = questions.find(({ id }) => id === answer.questionId);
    const type = question?.type ?? (answer.mediaPath ? 'photo' : 'text');
    return {
      ...answer,
      prompt: answer.prompt ?? question?.prompt ?? 'A question since removed',
      type,
    };
  });
}
