import {
  LIST_OPERATORS,
  OPERATORS_WITH_OTHER,
  ORDER_OPERATORS,
} from '@scanstead/core/checks/conditions.js';
import { describeSubject } from '@scanstead/core/checks/subjects.js';
import { OPERATOR_WORDS } from './conditionText.js';
import { optionsFrom, optionsOf, shownFields } from './fields.js';
import {
  choiceOf,
  chosenConditions,
  conditionOf,
  needsName,
  subjectOf,
} from './typedConditions.js';

const COMMON_GS1_FIELDS = ['17', '15', '10', '21', '01'];
const OPERATORS = optionsFrom({
  ...OPERATOR_WORDS,
  below: 'is below or before',
  above: 'is above or after',
});
const TYPED_NAMES = {
  column: { option: 'Another column', label: 'Column name' },
  gs1: { option: 'Another GS1 field', label: 'GS1 identifier' },
};
const SOURCES = { column: 'Column of the database', gs1: 'Field of a GS1 code', answer: 'Answer' };
const VALUE_HINTS = {
  date: 'A date, or today, today+30 or today-30.',
  time: "Such as 18:30, in your organisation's time zone.",
  weekday: 'Such as Sun, or Mon-Fri.',
  number: 'A number.',
};

/**
 * The choices of what a condition can read. `columns` is null for a service without a database, and a
 * run's questions have no code.
 */
export function subjectChoices({ questions, columns, hasCode = true }) {
  const named = (subject, names) => names.map((name) => choiceOf({ subject, name }));
  return shownFields(
    named(
      'answer',
      questions.map(({ id }) => id),
    ),
    hasCode && columns && named('column', [...columns, '']),
    hasCode && 'value',
    ['station', 'timeOfDay', 'weekday'],
    hasCode && named('gs1', [...COMMON_GS1_FIELDS, '']),
  );
}

/**
 * The fields for the conditions in a form's `when`, and one more to start the next. `first` has the
 * `label` of the first, and the `none` that it shows if it may stay unchosen.
 */
export function conditionFields(typed, { choices, questions, first }) {
  const shown = typed.slice(0, chosenConditions(typed).length + 1);
  return shown.flatMap((condition, index) => {
    const words = index === 0 ? first : { label: 'And when', none: 'Nothing more' };
    return fieldsOf(condition, words, { choices, questions }).map((field) => ({
      ...field,
      name: `when.${index}.${field.name}`,
      label: index === 0 ? field.label : `${field.label} (${index + 1})`,
    }));
  });
}

function fieldsOf(typed, { label, none }, { choices, questions }) {
  const optionsWith = (chosen, noChoice) =>
    shownFields(
      noChoice && { value: null, label: noChoice },
      [...new Set(shownFields(choices, chosen))].map((choice) => optionOf(choice, questions)),
    );
  const subject = {
    type: 'select',
    name: 'subject',
    label,
    options: optionsWith(typed.subject, none),
  };
  if (!typed.subject) return [subject];

  const condition = conditionOf(typed);
  return shownFields(
    subject,
    nameField('name', typed.subject),
    { type: 'select', name: 'op', label: 'Test', options: OPERATORS },
    OPERATORS_WITH_OTHER.includes(typed.op) && {
      type: 'select',
      name: 'other',
      label: 'Compare with',
      options: optionsWith(typed.other, 'A fixed value'),
    },
    condition.other && nameField('otherName', typed.other),
    'value' in condition && { name: 'value', label: 'Value', ...valueInput(condition, questions) },
  );
}

function optionOf(choice, questions) {
  const side = subjectOf(choice);
  if (needsName(choice)) return { value: choice, label: TYPED_NAMES[side.subject].option };
  const { label } = describeSubject(side, questions);
  return {
    value: choice,
    label: label[0].toUpperCase() + label.slice(1),
    description: SOURCES[side.subject],
  };
}

function nameField(name, choice) {
  return (
    needsName(choice) && { type: 'code', name, label: TYPED_NAMES[subjectOf(choice).subject].label }
  );
}

function valueInput(condition, questions) {
  const { op, name } = condition;
  if (op === 'matches') return { type: 'code', hint: 'A regular expression, such as ^TEST' };
  if (LIST_OPERATORS.includes(op)) return { type: 'lines', hint: 'One on each line.' };
  const { type } = describeSubject(condition, questions);
  if (ORDER_OPERATORS.includes(op)) {
    return { type: 'code', hint: VALUE_HINTS[type] ?? 'A number, a time, a date, or today+30.' };
  }
  if (type !== 'option') return { type: 'code', hint: VALUE_HINTS[type] };
  return { type: 'select', options: optionsOf(questions.find(({ id }) => id === name).options) };
}
