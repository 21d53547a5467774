import { matchesAnywhere } from '../common/patterns.js';
import { daysFromToday, ORDERED_TYPES, orderedTypeOf, readComparable } from './comparable.js';
import { describeSubject, readSubject } from './subjects.js';

export const LIST_OPERATORS = ['oneOf', 'notOneOf'];
export const ORDER_OPERATORS = ['below', 'above'];
export const EMPTY_OPERATORS = ['empty', 'notEmpty'];
export const OPERATORS_WITH_OTHER = ['is', 'isNot', ...ORDER_OPERATORS];
export const OPERATORS = [
  ...OPERATORS_WITH_OTHER,
  ...LIST_OPERATORS,
  'matches',
  ...EMPTY_OPERATORS,
];

const NEGATED_OPERATORS = ['isNot', 'notOneOf'];
/** When two subjects of different types are compared, the one that comes first here decides how. */
const TYPES_BY_STRICTNESS = [...ORDERED_TYPES, 'weekday', 'code'];
const ISO_DAY = /^\d{4}-\d\d-\d\d$/;

/**
 * Whether all of these conditions hold for the `subjects` of a scan. One that cannot be compared counts
 * as holding, so that it never passes in silence, and `unreadable` then says why.
 *
 * @returns {{ holds: boolean, unreadable?: { subject: string, message: string } }}
 */
export function testConditions(conditions, subjects) {
  let unreadable;
  for (const condition of conditions) {
    const tested = testCondition(condition, subjects);
    if (!tested.holds) return tested;
    unreadable ??= tested.unreadable;
  }
  return { holds: true, unreadable };
}

function testCondition(condition, subjects) {
  const { op, other } = condition;
  const found = readSubject(condition, subjects);
  const wanted = other ? [readSubject(other, subjects)] : valuesOf(condition);
  if (found === undefined || wanted.includes(undefined)) {
    const unknown = found === undefined ? condition : other;
    return cannotCompare(unknown, 'it was not known at the scan.', subjects);
  }

  if (op === 'empty') return { holds: found === '' };
  if (op === 'notEmpty') return { holds: found !== '' };
  if (op === 'matches') return { holds: matchesAnywhere(String(condition.value), String(found)) };
  if (found !== '' && !wanted.includes('')) {
    return compareInAnyDateOrder(condition, found, wanted, subjects);
  }
  if (ORDER_OPERATORS.includes(op)) return { holds: false };
  return { holds: wanted.includes(found) !== NEGATED_OPERATORS.includes(op) };
}

/** 03/04/2031 is still to come whether its day or its month is first, so there it does not matter. */
function compareInAnyDateOrder(condition, found, wanted, subjects) {
  const tested = compare(condition, found, wanted, subjects);
  if (!tested.unreadable) return tested;
  const [dayFirst, monthFirst] = ['dayFirst', 'monthFirst'].map((dateOrder) =>
    compare(condition, found, wanted, { ...subjects, clock: { ...subjects.clock, dateOrder } }),
  );
  return dayFirst.holds === monthFirst.holds ? dayFirst : tested;
}

function compare(condition, found, wanted, subjects) {
  const { op, other } = condition;
  const type = comparedType(condition, { wanted, found }, subjects);
  const left = readComparable(type, found, subjects.clock);
  if (left.problem) return cannotCompare(condition, left.problem, subjects);
  const rights = wanted.map((given) => readComparable(type, given, subjects.clock));
  const [right] = rights;
  if (right.problem) return cannotCompare(other ?? condition, right.problem, subjects);

  if (op === 'below') return { holds: left.value < right.value };
  if (op === 'above') return { holds: left.value > right.value };
  const isAmong = rights.some(({ value }) => isSame(type, left.value, value));
  return { holds: isAmong !== NEGATED_OPERATORS.includes(op) };
}

/** A cell or a value may list several weekdays, such as Mon-Fri. */
function isSame(type, one, other) {
  return type === 'weekday' ? one.includes(other) || other.includes(one) : one === other;
}

/** What a condition compares its subject with, as a list. */
export function valuesOf({ value }) {
  return Array.isArray(value) ? value : [value ?? ''];
}

/**
 * The type that a condition compares in. A cell or typed text has none of its own, so then what it is
 * compared with decides, or else what was `found` in it.
 */
export function comparedType(condition, { wanted, found = wanted[0] }, { questions, clock }) {
  const [own, other] = [condition, condition.other ?? condition].map(
    (side) => describeSubject(side, questions).type,
  );
  const strictest = TYPES_BY_STRICTNESS.find((type) => type === own || type === other);
  if (ORDERED_TYPES.includes(strictest)) return strictest;
  if (ORDER_OPERATORS.includes(condition.op)) {
    return orderedTypeOf(wanted[0], clock) ?? orderedTypeOf(found, clock) ?? 'number';
  }
  if (condition.subject === 'column' && !condition.other) return typeOfValues(wanted);
  return strictest ?? (own === other ? own : 'text');
}

/** The text '123' is no number here, because the cell 00123 must not equal it. */
function typeOfValues(values) {
  if (values.every((value) => typeof value === 'number')) return 'number';
  return values.every((value) => ISO_DAY.test(value) || daysFromToday(value) !== null)
    ? 'date'
    : 'text';
}

function cannotCompare(side, problem, { questions }) {
  const message = `Cannot check ${describeSubject(side, questions).label}: ${problem}`;
  return { holds: true, unreadable: { subject: side.subject, message } };
}

/** The names under which these conditions read one kind of subject, such as `column`. */
export function namesRead(conditions, subject) {
  const sides = conditions.flatMap((condition) => [condition, condition.other]);
  return sides.filter((side) => side?.subject === subject).map(({ name }) => name);
}

export function reads(conditions, subject) {
  return conditions.some((side) => side.subject === subject || side.other?.subject === subject);
}
