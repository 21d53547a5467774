import { numberedCode } from '@scanstead/core/labels/numberedCode.js';
import {
  addedCodesSchema,
  nextNumberSchema,
  numberedCodesSchema,
} from '@scanstead/core/schemas/label.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApi } from '../ApiContext.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { UNCACHED, useChange, useDebouncedText, useRead } from './calls.js';
import { SLOW_CALL } from './databases.js';

const { shape } = numberedCodesSchema;
const typedNumber = (schema) =>
  z.preprocess((typed) => (typed.trim() ? Number(typed) : undefined), schema);

/** Without `first` and `digits`, the codes go on where those of the prefix ended. */
const typedSchema = numberedCodesSchema.extend({
  count: typedNumber(shape.count),
  first: typedNumber(shape.first.optional()),
  digits: typedNumber(shape.digits.optional()),
});

/** A form whose `preview` names the first and the last code that it would add. */
export function useNumberedCodesForm(databaseId, onAdded) {
  const nextPath = `/databases/${databaseId}/next-number`;
  const askingFor = (prefix) => ({ params: { prefix }, schema: nextNumberSchema });
  const api = useApi();
  const options = { ...SLOW_CALL, schema: addedCodesSchema };
  const adding = useChange(
    ({ post }, codes) => post(`/databases/${databaseId}/numbered-codes`, codes, options),
    onAdded,
  );

  const form = useSubmitForm({
    schema: typedSchema,
    defaultValues: { prefix: '', count: '', first: '', digits: '' },
    async onSubmit(typed) {
      const codes = withBlanksFilled(typed, await api.get(nextPath, askingFor(typed.prefix)));
      // Should the reply be lost, the next try sends these numbers again, not the ones after them.
      form.setValue('first', String(codes.first));
      form.setValue('digits', String(codes.digits));
      await adding.mutateAsync(codes);
    },
  });
  const values = useWatch({ control: form.control });
  const prefix = useDebouncedText(values.prefix);
  const next = useRead(nextPath, { ...askingFor(prefix), ...UNCACHED }).data;
  const typed = typedSchema.safeParse(values).data;

  const fields = [
    { type: 'code', name: 'prefix', label: 'Prefix', hint: 'Before each number, such as TOOL-' },
    { type: 'digits', name: 'count', label: 'How many' },
    {
      type: 'digits',
      name: 'first',
      label: 'First number (optional)',
      placeholder: next && String(next.first),
      hint: 'Left empty, it follows the highest with this prefix.',
    },
    {
      type: 'digits',
      name: 'digits',
      label: 'Digits (optional)',
      placeholder: next && String(next.digits),
      hint: 'Zeros fill each number up to this length.',
    },
  ];
  const preview = typed && next ? describeCodes(withBlanksFilled(typed, next)) : null;
  return { ...form, fields, preview };
}

function withBlanksFilled(typed, next) {
  return { ...typed, first: typed.first ?? next.first, digits: typed.digits ?? next.digits };
}

function describeCodes({ first, count, ...format }) {
  const firstCode = numberedCode(format, first);
  if (count === 1) return `Adds ${firstCode}`;
  return `Adds ${firstCode} to ${numberedCode(format, first + count - 1)}`;
}
