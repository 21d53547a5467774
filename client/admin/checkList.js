import { missingColumnProblem } from '@scanstead/core/checks/columns.js';
import { isAskedOfScan } from '@scanstead/core/questions/moments.js';
import { checkProblem, MAX_CHECKS } from '@scanstead/core/schemas/check.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { CHECK_TEMPLATES } from './checkTemplates.js';
import { conditionFields, subjectChoices } from './conditionFields.js';
import { checkText, OUTCOME_LABELS } from './conditionText.js';
import { optionsFrom, shownFields } from './fields.js';
import { asTypedCheck, OWN_CHECK, typedCheckSchema } from './typedCheck.js';

const OUTCOMES = optionsFrom(OUTCOME_LABELS, {
  refuse: 'The scan is Invalid, or the answer cannot be submitted',
  warn: 'The scan is accepted, and marked amber',
});

export const CHECK_LIST = {
  name: 'checks',
  most: MAX_CHECKS,
  words: {
    about: 'Refuse a scan or warn of it, by its code, row, station, time or answers.',
    add: 'Add a check',
    edit: 'Edit check',
  },
  describe: describeChecks,
  useItemForm: useCheckForm,
};

function describeChecks(checks, { typed: { questions }, database }) {
  return checks.map((check) => ({
    label: checkText(check, questions),
    description: `"${check.message}"`,
    problem: checkProblem(check, questions) ?? (database && missingColumnProblem(check, database)),
  }));
}

function useCheckForm({ item, keep }, editor) {
  const { questions, checks: present } = editor.typed;
  const readable = questions.filter(isAskedOfScan);
  const form = useSubmitForm({
    schema: typedCheckSchema(readable),
    defaultValues: asTypedCheck(item),
    onSubmit({ checks, question }) {
      if (!item && present.length + checks.length > MAX_CHECKS) {
        throw new Error(
          `This takes ${checks.length} checks, and a service can have ${MAX_CHECKS}.`,
        );
      }
      if (question) editor.setValue('questions', [...questions, question], { shouldDirty: true });
      keep(...checks);
    },
  });
  const typed = useWatch({ control: form.control });
  const template = CHECK_TEMPLATES[typed.template];
  const questionsFor = (id) =>
    readable.filter(({ type }) => type === CHECK_TEMPLATES[id]?.questionType);
  const onChosen = (id) => form.setValue('questionId', questionsFor(id)[0]?.id ?? null);

  const fields = shownFields(
    !item && { ...templateField(editor), onChosen },
    template?.questionType && questionFields(typed, questionsFor(typed.template)),
    template?.fields(editor),
    typed.template === OWN_CHECK && ownFields(typed, readable, editor),
  );
  return { ...form, fields };
}

function templateField({ columns }) {
  const templates = Object.entries(CHECK_TEMPLATES)
    .filter(([, { needsDatabase }]) => columns || !needsDatabase)
    .map(([value, { label }]) => ({ value, label }));
  const options = [...templates, { value: OWN_CHECK, label: 'Something else' }];
  return { type: 'select', name: 'template', label: 'Kind of check', options };
}

function questionFields({ questionId }, questions) {
  const options = questions.map(({ id, prompt }) => ({ value: id, label: prompt }));
  return shownFields(
    options.length > 0 && {
      type: 'select',
      name: 'questionId',
      label: 'Question',
      options: [...options, { value: null, label: 'A new question' }],
    },
    !questionId && {
      type: 'text',
      name: 'prompt',
      label: 'Question to ask',
      hint: 'It is added to the questions, as a required one.',
    },
  );
}

function ownFields({ when }, questions, { columns }) {
  const choices = subjectChoices({ questions, columns });
  return [
    ...conditionFields(when, { choices, questions, first: { label: 'When' } }),
    { type: 'select', name: 'outcome', label: 'Then', options: OUTCOMES },
    { type: 'text', name: 'message', label: 'Message', hint: 'What the operator is told.' },
  ];
}
