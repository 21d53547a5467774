import { daysFromToday } from '@scanstead/core/checks/comparable.js';
import { typeOfCondition } from '@scanstead/core/checks/conditionProblem.js';
import { valuesOf } from '@scanstead/core/checks/conditions.js';
import { describeSubject } from '@scanstead/core/checks/subjects.js';
import { countOf } from '@scanstead/core/common/text.js';

export const OPERATOR_WORDS = {
  is: 'is',
  isNot: 'is not',
  below: 'is below',
  above: 'is above',
  oneOf: 'is one of',
  notOneOf: 'is none of',
  matches: 'matches the pattern',
  empty: 'is empty',
  notEmpty: 'is not empty',
};
const WORDS_FOR_TIME = { ...OPERATOR_WORDS, below: 'is before', above: 'is after' };

export const OUTCOME_LABELS = { refuse: 'Refuse', warn: 'Warn' };

/** "Warn when Age is below 18 and the station is Bar" */
export function checkText({ when, outcome }, questions) {
  return `${OUTCOME_LABELS[outcome]} when ${conditionsText(when, questions)}`;
}

export function conditionsText(conditions, questions) {
  return conditions.map((condition) => conditionText(condition, questions)).join(' and ');
}

function conditionText(condition, questions) {
  const { op, other } = condition;
  const labelOf = (side) => describeSubject(side, questions).label;
  const isInTime = ['date', 'time'].includes(typeOfCondition(condition, questions));
  const operator = (isInTime ? WORDS_FOR_TIME : OPERATOR_WORDS)[op];
  const compared = other ? labelOf(other) : valuesOf(condition).map(valueText).join(', ');
  return `${labelOf(condition)} ${operator} ${compared}`.trim();
}

function valueText(value) {
  const days = daysFromToday(value);
  if (!days) return value;
  return `${countOf(Math.abs(days), 'day')} ${days > 0 ? 'from today' : 'ago'}`;
}
