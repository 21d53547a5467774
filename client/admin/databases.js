import { databaseInputSchema } from '@scanstead/core/schemas/database.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { templateCsv } from '@scanstead/core/useSetup.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange, useRead } from './calls.js';
import { useServices } from './services.js';

const PLAIN_COLUMNS = [
  { name: 'value', help: 'The code, exactly as it is scanned.', example: 'A100' },
  { name: 'response', help: 'What the operator sees.', example: 'Ada Lind' },
  { name: 'status', help: 'valid or invalid. Empty means valid on a new row.', example: 'valid' },
];

export function useDatabases() {
  return useRead('/databases', { select: ({ databases }) => databases });
}

export function useDatabase(id) {
  return useRead(`/databases/${id}`);
}

/** Renames `database`, or without one creates a database. */
export function useDatabaseForm(database, onSaved) {
  const save = useChange(
    (api, values) =>
      database ? api.patch(`/databases/${database.id}`, values) : api.post('/databases', values),
    onSaved,
  );
  const form = useSubmitForm({
    schema: databaseInputSchema,
    defaultValues: { name: database?.name ?? '' },
    onSubmit: save.mutateAsync,
  });
  return { ...form, fields: [{ type: 'text', name: 'name', label: 'Database name' }] };
}

export function useDatabaseDeletion({ id }, onDeleted) {
  const path = `/databases/${id}`;
  return useChange((api) => api.delete(path), onDeleted, { deletedPath: path });
}

/** The active `services` that check a database, and its `columns` as `{ name, help, example }`. */
export function useDatabaseGuide(databaseId) {
  const linked = (useServices().data ?? []).filter((service) => service.databaseId === databaseId);
  const all = [...linked.flatMap((service) => findUse(service)?.columns ?? []), ...PLAIN_COLUMNS];
  return {
    services: linked.filter(({ archived }) => !archived),
    columns: all.filter(
      (column, index) => all.findIndex(({ name }) => name === column.name) === index,
    ),
  };
}

export function templateFile(columns) {
  return { text: templateCsv({ columns }), fileName: 'template.csv' };
}
