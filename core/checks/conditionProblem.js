import { GS1_IDENTIFIERS } from '../barcodes/gs1Table.js';
import { patternProblem } from '../common/patterns.js';
import { clockAt } from './clock.js';
import { readComparable } from './comparable.js';
import {
  comparedType,
  EMPTY_OPERATORS,
  LIST_OPERATORS,
  OPERATORS_WITH_OTHER,
  ORDER_OPERATORS,
  valuesOf,
} from './conditions.js';
import { NAMED_SUBJECTS } from './subjects.js';

/** Whether a value can be read does not depend on the day. */
const ANY_CLOCK = clockAt('2000-01-01T00:00:00Z', 'utc');
const LOOKS_LIKE_DATE = /\d[-/]\d|today/i;

/**
 * Why a condition cannot be used as it stands. `questions` are those whose answers it may read.
 *
 * @returns {{ field: 'name' | 'op' | 'value' | 'other', message: string } | null}
 */
export function conditionProblem(condition, questions) {
  const { other } = condition;
  const finders = {
    name: () => nameProblem(condition, questions),
    op: () => operatorProblem(condition),
    other: () => other && nameProblem(other, questions),
    value: () => valueProblem(condition, questions),
  };
  for (const [field, find] of Object.entries(finders)) {
    const message = find();
    if (message) return { field, message };
  }
  return null;
}

function nameProblem({ subject, name }, questions) {
  if (!NAMED_SUBJECTS.includes(subject)) return null;
  if (subject === 'column') return name ? null : 'Name the column.';
  if (subject === 'gs1') {
    return GS1_IDENTIFIERS.has(name) ? null : 'Give a GS1 identifier, such as 17 for the expiry.';
  }
  return questions.some(({ id }) => id === name)
    ? null
    : 'It reads a question that does not exist.';
}

function operatorProblem({ subject, op, other }) {
  if (other && !OPERATORS_WITH_OTHER.includes(op)) {
    return `Only ${OPERATORS_WITH_OTHER.join(', ')} compare with another subject.`;
  }
  const ordersWeekdays =
    ORDER_OPERATORS.includes(op) && [subject, other?.subject].includes('weekday');
  return ordersWeekdays ? 'Weekdays have no order. List the days instead.' : null;
}

function valueProblem(condition, questions) {
  const { op, other } = condition;
  const values = valuesOf(condition);
  const isGiven = values.length > 0 && !values.includes('');
  if (other || EMPTY_OPERATORS.includes(op)) return isGiven ? 'This takes no value.' : null;
  if (!isGiven) return 'Enter what to compare with.';
  if (values.length > 1 && !LIST_OPERATORS.includes(op)) return 'Give one value, or use oneOf.';
  if (op === 'matches') return patternProblem(String(values[0]));

  const type = typeOfCondition(condition, questions);
  if (type === 'option') {
    return optionProblem(
      values,
      questions.find(({ id }) => id === condition.name),
    );
  }
  return values.map((value) => readingProblem(type, value)).find(Boolean);
}

/** The type that a condition compares in, as far as that is known without a scan. */
export function typeOfCondition(condition, questions) {
  return comparedType(condition, { wanted: valuesOf(condition) }, { questions, clock: ANY_CLOCK });
}

function optionProblem(values, { prompt, options }) {
  const missing = values.find((value) => !options.includes(String(value)));
  return missing === undefined ? null : `"${missing}" is not an option of "${prompt}".`;
}

/** A value that fits no type is tried as a number, but 03/04/2027 deserves the advice for a date. */
function readingProblem(type, value) {
  const { problem } = readComparable(type, value, ANY_CLOCK);
  const isMeantAsDate = problem && type === 'number' && LOOKS_LIKE_DATE.test(value);
  return (isMeantAsDate && readComparable('date', value, ANY_CLOCK).problem) || problem;
}
