import { operatorsOf, ruleExample } from '@scanstead/core/barcodes/rules.js';
import { MAX_RULES } from '@scanstead/core/common/limits.js';
import { ruleSchema } from '@scanstead/core/schemas/rule.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { optionsFrom } from './fields.js';

const FIELD_LABELS = {
  prefix: 'Prefix',
  regex: 'Value',
  length: 'Length',
  symbology: 'Barcode type',
};
const OPERATOR_LABELS = {
  equals: 'Is',
  startsWith: 'Starts with',
  matches: 'Matches the pattern',
  between: 'Is between',
};

export const RULE_LIST = {
  name: 'rules',
  most: MAX_RULES,
  words: {
    about: 'A code in view is ignored unless it passes every rule.',
    add: 'Add a rule',
    edit: 'Edit rule',
  },
  describe: (rules) => rules.map((rule) => ({ label: ruleText(rule) })),
  useItemForm: useRuleForm,
};

/** "Length is between 8-12" */
export function ruleText({ field, op, value }) {
  return `${FIELD_LABELS[field]} ${OPERATOR_LABELS[op].toLowerCase()} ${value}`;
}

function useRuleForm({ item, keep }) {
  const form = useSubmitForm({
    schema: ruleSchema,
    defaultValues: item ?? { field: 'prefix', op: 'startsWith', value: '' },
    onSubmit: keep,
  });
  const typed = useWatch({ control: form.control });
  const operators = operatorsOf(typed.field).map((value) => ({
    value,
    label: OPERATOR_LABELS[value],
  }));

  const fields = [
    {
      type: 'select',
      name: 'field',
      label: 'Look at',
      options: optionsFrom(FIELD_LABELS),
      onChosen: (field) => form.setValue('op', operatorsOf(field)[0]),
    },
    { type: 'select', name: 'op', label: 'Test', options: operators },
    {
      type: 'code',
      name: 'value',
      label: 'Compare with',
      hint: `For example: ${ruleExample(typed)}`,
    },
  ];
  return { ...form, fields };
}
