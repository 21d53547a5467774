import { readGs1Fields } from '../barcodes/gs1.js';
import { GS1_IDENTIFIERS } from '../barcodes/gs1Table.js';
import { gs1Day, gs1Number, gs1TypeOf } from '../barcodes/gs1Values.js';
import { clockAt } from './clock.js';

const PLAIN_SUBJECTS = {
  value: { type: 'code', label: 'the scanned value' },
  station: { type: 'text', label: 'the station' },
  timeOfDay: { type: 'time', label: 'the time of day' },
  weekday: { type: 'weekday', label: 'the weekday' },
};
export const NAMED_SUBJECTS = ['column', 'gs1', 'answer'];
/** A run has no code, so its questions cannot depend on these. */
export const SUBJECTS_OF_CODE = ['value', 'column', 'gs1'];
export const SUBJECTS = [...Object.keys(PLAIN_SUBJECTS), ...NAMED_SUBJECTS];

const ANSWER_TYPES = {
  number: 'number',
  choice: 'option',
  dropdown: 'option',
  secondaryScan: 'code',
};

/** The `type` that a subject is known to have, and its `label` in a sentence. */
export function describeSubject({ subject, name }, questions) {
  if (subject === 'column') return { type: 'text', label: name };
  if (subject === 'gs1') return { type: gs1TypeOf(name), label: GS1_IDENTIFIERS.get(name)?.name };
  if (subject !== 'answer') return PLAIN_SUBJECTS[subject];
  const question = questions.find(({ id }) => id === name);
  if (!question) return { type: 'text', label: 'a removed question' };
  return { type: ANSWER_TYPES[question.type] ?? 'text', label: `"${question.prompt}"` };
}

/**
 * What conditions read of one scan. `cellOf(name)` gives a cell of its row, or undefined when that
 * is not known.
 */
export function subjectsOf({ service, scan, timeZone }, cellOf) {
  return {
    scan,
    cellOf,
    questions: service.questions,
    answers: [],
    gs1: scan.gs1 ?? readGs1Fields(scan.value) ?? {},
    clock: clockAt(scan.scannedAt, timeZone, service.limit.dayStartsAt),
  };
}

const READERS = {
  value: (name, { scan }) => scan.value.trim(),
  station: (name, { scan }) => scan.station.trim(),
  timeOfDay: (name, { clock }) => clock.timeOfDay,
  weekday: (name, { clock }) => clock.weekday,
  column: (name, { cellOf }) => cellOf(name)?.trim(),
  gs1: readGs1Field,
  answer(id, { answers }) {
    const answer = answers.find(({ questionId }) => questionId === id);
    return answer ? (answer.mediaPath ?? answer.value.trim()) : '';
  },
};

/** A subject's text or number: '' when it is empty, and undefined when it is not known. */
export function readSubject({ subject, name }, subjects) {
  return READERS[subject](name, subjects);
}

function readGs1Field(id, { gs1, clock }) {
  const value = gs1[id] ?? '';
  const type = gs1TypeOf(id);
  // A scan posted through the API can carry any text in a field.
  if (type === 'text' || !GS1_IDENTIFIERS.get(id).pattern.test(value)) return value.trim();
  if (type === 'number') return Number(gs1Number(id, value));
  return gs1Day(id, value, parseInt(clock.today, 10));
}
