/**
 * A form holds MAX_CONDITIONS conditions, of which those before the first without a subject count. Each
 * is `{ subject, name, op, other, otherName, value }`. `subject` and `other` are choices such as
 * 'station' or 'column:Age'. A choice that ends at its colon takes the name that is typed beside it.
 */

import { conditionProblem } from '@scanstead/core/checks/conditionProblem.js';
import { EMPTY_OPERATORS, OPERATORS_WITH_OTHER } from '@scanstead/core/checks/conditions.js';
import { NAMED_SUBJECTS } from '@scanstead/core/checks/subjects.js';
import { conditionSchema, MAX_CONDITIONS } from '@scanstead/core/schemas/check.js';
import { z } from 'zod';

const NO_CONDITION = { subject: null, name: '', op: 'is', other: null, otherName: '', value: '' };

export function choiceOf({ subject, name = '' }) {
  return NAMED_SUBJECTS.includes(subject) ? `${subject}:${name}` : subject;
}

export function needsName(choice) {
  return NAMED_SUBJECTS.some((subject) => choice === choiceOf({ subject }));
}

export function subjectOf(choice, typedName) {
  const [subject] = choice.split(':');
  if (!NAMED_SUBJECTS.includes(subject)) return { subject };
  return { subject, name: choice.slice(`${subject}:`.length) || typedName };
}

export function asTypedConditions(conditions) {
  return Array.from({ length: MAX_CONDITIONS }, (unused, index) => {
    const condition = conditions[index];
    if (!condition) return NO_CONDITION;
    const { op, other, value } = condition;
    return {
      ...NO_CONDITION,
      subject: choiceOf(condition),
      op,
      other: other ? choiceOf(other) : null,
      value: Array.isArray(value) ? `${value.join('\n')}\n` : (value ?? ''),
    };
  });
}

export function chosenConditions(typed) {
  const end = typed.findIndex(({ subject }) => !subject);
  return end === -1 ? typed : typed.slice(0, end);
}

/** The way back, for conditions that may read the answers to these questions. */
export function typedConditionsSchema(questions) {
  return z.any().transform((all, context) =>
    chosenConditions(all).map((typed, index) => {
      const { data, error } = conditionSchema.safeParse(conditionOf(typed));
      const problem = error
        ? { field: error.issues[0].path[0], message: error.issues[0].message }
        : conditionProblem(data, questions);
      if (problem) {
        const path = [index, shownField(problem.field, typed)];
        context.addIssue({ code: 'custom', path, message: problem.message });
      }
      return data;
    }),
  );
}

/** What is left in a field now hidden is dropped. */
export function conditionOf({ subject, name, op, other, otherName, value }) {
  const test = { ...subjectOf(subject, name), op };
  if (EMPTY_OPERATORS.includes(op)) return test;
  const hasOther = other && OPERATORS_WITH_OTHER.includes(op);
  return hasOther ? { ...test, other: subjectOf(other, otherName) } : { ...test, value };
}

function shownField(field, { subject, other }) {
  if (field === 'name') return needsName(subject) ? 'name' : 'subject';
  return field === 'other' && needsName(other) ? 'otherName' : field;
}
