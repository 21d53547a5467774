import { MAX_NAME_LENGTH, MAX_RESPONSE_LENGTH } from '@scanstead/core/limits.js';
import { columnNameFor } from '@scanstead/core/cells.js';
import { text, valueSchema } from '@scanstead/core/schemas/common.js';
import { valueInputSchema } from '@scanstead/core/schemas/database.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSubmitForm } from '../useSubmitForm.js';
import { changedFields, useChange, usePages, useSettledText } from './calls.js';
import { useDatabaseGuide } from './databases.js';
import { optionsFrom, shownFields } from './fields.js';

const STATUSES = optionsFrom({ valid: 'Valid', invalid: 'Invalid' });
export const STATUS_FILTERS = [{ value: '', label: 'All' }, ...STATUSES];

export function useValueSearch(databaseId) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('');
  const params = { q: useSettledText(search.trim()), status };
  const query = usePages(`/databases/${databaseId}/search`, 'values', { params });
  return { query, search, setSearch, status, setStatus };
}

/** "validFrom" as "Valid from". A name in any other form is the user's own, and stays. */
export function columnLabel(name) {
  if (!/^[a-z]+([A-Z][a-z]+)*$/.test(name)) return name;
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

/** A column may be called "constructor". */
export function cellOf({ columns }, name) {
  return typeof columns[name] === 'string' ? columns[name] : '';
}

/**
 * Edits `row`, or without one adds a value. Cells are held by position, because react-hook-form
 * would read a dot in a column's name as a path. The last cell belongs to `newColumn`.
 */
export function useValueForm({ id, columnNames }, row, onSaved) {
  const [names] = useState(columnNames);
  const { columns } = useDatabaseGuide(id);
  const helpFor = (name) => columns.find((column) => column.name === name)?.help;

  function send(api, { value, cells, newColumn, ...typed }) {
    const allNames = newColumn ? [...names, columnNameFor(columns, newColumn)] : names;
    const entries = allNames.map((name, index) => [name, cells[index]]);
    const changed = entries.filter(
      ([name, cell]) => !row || !names.includes(name) || cell !== cellOf(row, name),
    );
    const values = [
      { ...changedFields(row ?? {}, typed), value, columns: Object.fromEntries(changed) },
    ];
    return api
      .post(`/databases/${id}/values`, { values }, { params: { onlyNew: !row } })
      .catch((error) => {
        throw atFormField(error, allNames);
      });
  }

  const form = useSubmitForm({
    schema: typedValueSchema(names, row),
    defaultValues: {
      value: row?.value ?? '',
      response: row?.response ?? '',
      status: row?.status ?? 'valid',
      cells: [...names.map((name) => (row ? cellOf(row, name) : '')), ''],
      newColumn: '',
    },
    onSubmit: useChange(send, onSaved).mutateAsync,
  });
  const newColumn = useWatch({ control: form.control, name: 'newColumn' }).trim();

  const fields = shownFields(
    {
      type: 'code',
      name: 'value',
      label: 'Value',
      readOnly: Boolean(row),
      hint: row ? 'To change the code, add a new value and delete this one.' : helpFor('value'),
    },
    { type: 'text', name: 'response', label: 'Response', hint: helpFor('response') },
    { type: 'select', name: 'status', label: 'Status', options: STATUSES },
    names.map((name, index) => ({
      type: 'text',
      name: `cells.${index}`,
      label: columnLabel(name),
      hint: helpFor(name),
    })),
    {
      type: 'text',
      name: 'newColumn',
      label: 'New column (optional)',
      hint: 'Name one to keep more about each code.',
    },
    newColumn && { type: 'text', name: `cells.${names.length}`, label: newColumn },
  );
  return { ...form, fields };
}

function typedValueSchema(names, row) {
  const taken = ['value', 'response', 'status', ...names, ...names.map(columnLabel)].map((name) =>
    name.toLowerCase(),
  );
  return valueInputSchema.pick({ response: true, status: true }).extend({
    value: row ? valueSchema : z.string().trim().pipe(valueSchema),
    cells: z.array(text(MAX_RESPONSE_LENGTH)),
    newColumn: text(MAX_NAME_LENGTH)
      .trim()
      .refine((name) => !taken.includes(name.toLowerCase()), 'There is such a column already.'),
  });
}

/** Moves a refusal of "values.0.columns.price" to that cell's field. */
function atFormField(error, names) {
  if (!error.field) return error;
  const path = error.field.replace('values.0.', '');
  const index = names.findIndex((name) => path === `columns.${name}`);
  const field = index === -1 ? path : `cells.${index}`;
  return Object.assign(new Error(error.message.replace(`${error.field}: `, '')), { field });
}

export function useValueDeletion({ id }, row, onDeleted) {
  return useChange(
    (api) => api.post(`/databases/${id}/values/delete`, { values: [row.value] }),
    onDeleted,
  );
}
