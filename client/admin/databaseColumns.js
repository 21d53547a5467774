import { columnRenamingSchema, databaseSchema } from '@scanstead/core/schemas/database.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange } from './calls.js';
import { SLOW_CALL } from './databases.js';
import { databaseWords as words } from './words/databases.js';

const OPTIONS = { ...SLOW_CALL, schema: databaseSchema };

export function useColumnForm({ id }, name, onSaved) {
  const rename = useChange(
    (api, values) => api.patch(`/databases/${id}/columns`, values, OPTIONS),
    onSaved,
  );
  const form = useSubmitForm({
    schema: columnRenamingSchema,
    defaultValues: { name, newName: name },
    onSubmit: rename.mutateAsync,
  });
  return { ...form, fields: [{ type: 'text', name: 'newName', ...words.columnName }] };
}

export function useColumnRemoval({ id }, name, onRemoved) {
  return useChange(
    (api) => api.post(`/databases/${id}/columns/delete`, { name }, OPTIONS),
    onRemoved,
  );
}
