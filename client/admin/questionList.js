import { MAX_QUESTIONS } from '@scanstead/core/limits.js';
import { scriptSchema, TYPES_WITH_OPTIONS } from '@scanstead/core/schemas/question.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { optionsFrom, shownFields } from './fields.js';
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
const COMPARABLE_TYPES = ['number', ...TYPES_WITH_PATTERN, ...TYPES_WITH_OPTIONS];

const NEW_QUESTION = {
  type: 'text',
  prompt: '',
  askAt: 'scan',
  options: [],
  required: false,
  validateRegex: '',
  min: '',
  max: '',
};

export const QUESTION_LIST = {
  name: 'questions',
  most: MAX_QUESTIONS,
  words: {
    title: 'Questions',
    about: 'Asked in this order, and stored with the scan.',
    add: 'Add a question',
    edit: 'Edit question',
  },
  describe: describeQuestions,
  useItemForm: useQuestionForm,
};

function describeQuestions(questions) {
  const issues = scriptSchema.safeParse(questions).error?.issues ?? [];
  return questions.map(({ prompt, type, required, askAt, showIf }, index) => {
    const facts = [
      TYPE_LABELS[type],
      required && 'Required',
      askAt !== 'scan' && MOMENT_LABELS[askAt],
      showIf && `Only after "${showIf.equals}"`,
    ];
    return {
      label: prompt,
      description: facts.filter(Boolean).join(' · '),
      problem: issues.find(({ path }) => path[0] === index)?.message,
    };
  });
}

/** A later question may depend on this one before either is saved. A removed one's id never returns. */
function newQuestionId() {
  return `q${Date.now()}-${String(Math.random()).slice('0.'.length)}`;
}

function useQuestionForm({ item, before, keep }, service) {
  const form = useSubmitForm({
    schema: typedQuestionSchema,
    defaultValues: asTypedQuestion(item ?? NEW_QUESTION),
    onSubmit: (question) => keep({ ...question, id: question.id ?? newQuestionId() }),
  });
  const typed = useWatch({ control: form.control });
  const moments = momentsOf(findUse(service), typed);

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
      onChosen: () => form.setValue('dependsOn', null),
    },
    conditionFields(typed, before, () => form.setValue('showIf', '')),
  );
  return { ...form, fields };
}

/** Only the moments that this service's phones will reach. */
function momentsOf(use, { askAt }) {
  const happens = { scan: true, runStart: use?.run, runEnd: use?.run, request: use?.requestLabel };
  return optionsFrom(MOMENT_LABELS).filter(({ value }) => happens[value] || value === askAt);
}

function conditionFields({ askAt, dependsOn }, before, onChosen) {
  const parents = before.filter(
    (other) => other.askAt === askAt && COMPARABLE_TYPES.includes(other.type),
  );
  if (parents.length === 0 && !dependsOn) return [];

  const options = [
    { value: null, label: 'Nothing: always ask' },
    ...parents.map(({ id, prompt }) => ({ value: id, label: prompt })),
  ];
  const answers = parents.find(({ id }) => id === dependsOn)?.options ?? [];
  const answerInput =
    answers.length > 0
      ? { type: 'select', options: answers.map((value) => ({ value, label: value })) }
      : { type: 'text' };
  return shownFields(
    { type: 'select', name: 'dependsOn', label: 'Depends on', options, onChosen },
    dependsOn && { ...answerInput, name: 'showIf', label: 'Ask only when that answer is' },
  );
}
