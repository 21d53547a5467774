import { missingColumnProblem } from '@scanstead/core/checks/columns.js';
import { MAX_QUESTIONS } from '@scanstead/core/common/limits.js';
import { conditionsOf } from '@scanstead/core/questions/conditions.js';
import { isAskedOfScan } from '@scanstead/core/questions/moments.js';
import { scriptSchema, TYPES_WITH_OPTIONS } from '@scanstead/core/schemas/question.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { conditionFields, subjectChoices } from './conditionFields.js';
import { conditionsText } from './conditionText.js';
import { optionsFrom, shownFields } from './fields.js';
import { newId } from './newId.js';
import { asTypedQuestion, typedQuestionSchema, TYPES_WITH_PATTERN } from './typedQuestion.js';

const TYPE_LABELS = {
  text: 'Text',
  number: 'Number',
  choice: 'Multiple choice',
  dropdown: 'Drop-down list',
  secondaryScan: 'Second scan',
  photo: 'Photo',
  signature: 'Signature',
  gps: 'GPS location',
};
const MOMENT_LABELS = {
  scan: 'After each scan',
  runStart: 'When a run starts',
  runEnd: 'When a run ends',
  request: 'When the operator asks',
};

const NEW_QUESTION = {
  type: 'text',
  prompt: '',
  askAt: 'scan',
  options: [],
  required: false,
  when: [],
  validateRegex: '',
  min: '',
  max: '',
};

export const QUESTION_LIST = {
  name: 'questions',
  most: MAX_QUESTIONS,
  words: {
    about: 'Asked in this order, and stored with the scan.',
    add: 'Add a question',
    edit: 'Edit question',
  },
  describe: describeQuestions,
  useItemForm: useQuestionForm,
};

function describeQuestions(questions, { database } = {}) {
  const issues = scriptSchema.safeParse(questions).error?.issues ?? [];
  return questions.map((question, index) => {
    const { prompt, type, required, askAt } = question;
    const conditions = conditionsOf(question);
    const facts = [
      TYPE_LABELS[type],
      required && 'Required',
      askAt !== 'scan' && MOMENT_LABELS[askAt],
      conditions.length > 0 && `Only when ${conditionsText(conditions, questions)}`,
    ];
    const issue = issues.find(({ path }) => path[0] === index);
    return {
      label: prompt,
      description: facts.filter(Boolean).join(' · '),
      problem: issue?.message ?? (database && missingColumnProblem(question, database)),
    };
  });
}

function useQuestionForm({ item, before, keep }, editor) {
  const form = useSubmitForm({
    schema: typedQuestionSchema(before),
    defaultValues: asTypedQuestion(item ?? NEW_QUESTION),
    // A later question may depend on this one before either is saved.
    onSubmit: (question) => keep({ ...question, id: question.id ?? newId() }),
  });
  const typed = useWatch({ control: form.control });
  const moments = momentsOf(findUseCase(editor.typed), typed);

  const fields = shownFields(
    { type: 'text', name: 'prompt', label: 'Question' },
    { type: 'select', name: 'type', label: 'Answer type', options: optionsFrom(TYPE_LABELS) },
    TYPES_WITH_OPTIONS.includes(typed.type) && {
      type: 'lines',
      name: 'options',
      label: 'Options',
      hint: 'One on each line.',
    },
    TYPES_WITH_PATTERN.includes(typed.type) && {
      type: 'code',
      name: 'validateRegex',
      label: 'Pattern (optional)',
      hint: 'A regular expression that the answer must match.',
    },
    typed.type === 'number' && [
      { type: 'number', name: 'min', label: 'Minimum (optional)' },
      { type: 'number', name: 'max', label: 'Maximum (optional)' },
    ],
    { type: 'switch', name: 'required', label: 'Required' },
    moments.length > 1 && {
      type: 'select',
      name: 'askAt',
      label: 'When to ask',
      options: moments,
      onChosen: () => form.setValue('when.0.subject', null),
    },
    dependenceFields(typed, before, editor),
  );
  return { ...form, fields };
}

/** Only the moments that this service's phones will reach. */
function momentsOf(useCase, { askAt }) {
  const happens = {
    scan: true,
    runStart: useCase?.run,
    runEnd: useCase?.run,
    request: useCase?.requestLabel,
  };
  return optionsFrom(MOMENT_LABELS).filter(({ value }) => happens[value] || value === askAt);
}

function dependenceFields(typed, before, { columns }) {
  const questions = before.filter(({ askAt }) => askAt === typed.askAt);
  const choices = subjectChoices({ questions, columns, hasCode: isAskedOfScan(typed) });
  const first = { label: 'Depends on', none: 'Nothing: always ask' };
  return conditionFields(typed.when, { choices, questions, first });
}
