import { cellOf, columnNameFor, FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { MAX_NAME_LENGTH, MAX_RESPONSE_LENGTH } from '@scanstead/core/common/limits.js';
import { text, valueSchema } from '@scanstead/core/schemas/common.js';
import {
  deletedRowsSchema,
  foundRowsSchema,
  rowInputSchema,
  savedRowsSchema,
} from '@scanstead/core/schemas/database.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { columnLabel } from '../columnLabel.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { changedFields, useChange, usePages, useDebouncedText } from './calls.js';
import { SLOW_CALL, useDatabaseGuide } from './databases.js';
import { optionsFrom, shownFields } from './fields.js';
import { databaseWords } from './words/databases.js';

export const STATUS_OPTIONS = optionsFrom({ valid: 'Valid', invalid: 'Invalid' });
export const STATUS_FILTERS = [{ value: '', label: 'All' }, ...STATUS_OPTIONS];

export function useValueSearch(databaseId) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('');
  const params = { q: useDebouncedText(search.trim()), status };
  const query = usePages(`/databases/${databaseId}/search`, 'values', {
    params,
    schema: foundRowsSchema,
  });
  return { query, search, setSearch, status, setStatus };
}

/** A row's response, reason and main row, in one line. */
export function describeRow({ response, reason, columns: { sameAs } }) {
  return [response, reason, sameAs && databaseWords.sameAs(sameAs)].filter(Boolean).join(' · ');
}

/**
 * Edits `row`, or without one adds a value. Cells are held by position, because react-hook-form
 * would read a dot in a column's name as a path. The last cell belongs to `newColumn`.
 */
export function useValueForm({ id, columnNames }, row, onSaved) {
  const [names] = useState(columnNames);
  const { columns } = useDatabaseGuide(id);
  const helpFor = (name) => columns.find((column) => column.name === name)?.help;
  const storedCell = (name) => (row ? cellOf(row, name) : '');

  function send(api, { value, cells, newColumn: typedColumn, ...typed }) {
    const newColumn = columnNameFor(columns, typedColumn);
    const allNames = newColumn ? [...names, newColumn] : names;
    const entries = allNames.map((name, index) => [name, cells[index]]);
    const changed = entries.filter(
      ([name, cell]) => name === newColumn || cell !== storedCell(name),
    );
    const values = [
      { ...changedFields(row ?? {}, typed), value, columns: Object.fromEntries(changed) },
    ];
    const params = row ? { onlyStored: true, newColumn } : { onlyNew: true, newColumn };
    return api
      .post(`/databases/${id}/values`, { values }, { params, schema: savedRowsSchema })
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
      reason: row?.reason ?? '',
      cells: [...names.map(storedCell), ''],
      newColumn: '',
    },
    onSubmit: useChange(send, onSaved).mutateAsync,
  });
  const newColumn = useWatch({ control: form.control, name: 'newColumn' }).trim();
  const status = useWatch({ control: form.control, name: 'status' });

  const fields = shownFields(
    {
      type: 'code',
      name: 'value',
      label: 'Value',
      readOnly: Boolean(row),
      hint: row ? 'To change the code, add a new value and delete this one.' : helpFor('value'),
    },
    { type: 'text', name: 'response', label: 'Response', hint: helpFor('response') },
    { type: 'select', name: 'status', label: 'Status', options: STATUS_OPTIONS },
    status === 'invalid' && {
      type: 'text',
      name: 'reason',
      label: 'Reason (optional)',
      hint: 'What the red card says, such as Refunded.',
    },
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
  const taken = [...FIELDS_OF_A_ROW, ...names, ...names.map(columnLabel)].map((name) =>
    name.toLowerCase(),
  );
  return rowInputSchema.pick({ response: true, status: true, reason: true }).extend({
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
    (api) =>
      api.post(
        `/databases/${id}/values/delete`,
        { values: [row.value] },
        { schema: deletedRowsSchema },
      ),
    onDeleted,
  );
}

export function useAllValuesDeletion({ id }, onDeleted) {
  const options = { ...SLOW_CALL, schema: deletedRowsSchema };
  return useChange((api) => api.post(`/databases/${id}/values/delete-all`, {}, options), onDeleted);
}
