import {
  databaseInputSchema,
  databaseSchema,
  databasesReplySchema,
} from '@scanstead/core/schemas/database.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { templateCsv } from '@scanstead/core/useCases/setup.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange, useRead } from './calls.js';
import { useServices } from './services.js';

/** For a call that goes through every row, or sends the largest file over a phone's network. */
export const SLOW_CALL = { timeout: 600_000 };

const PLAIN_COLUMNS = [
  { name: 'value', help: 'The code, exactly as it is scanned.', example: 'A100' },
  { name: 'response', help: 'What the operator sees.', example: 'Ada Lind' },
  { name: 'status', help: 'valid, or why it is not, such as Refunded.', example: 'valid' },
];

export function useDatabases() {
  return useRead('/databases', {
    schema: databasesReplySchema,
    select: ({ databases }) => databases,
  });
}

export function useDatabase(id) {
  return useRead(`/databases/${id}`, { schema: databaseSchema });
}

/** Renames `database`, or without one creates a database. */
export function useDatabaseForm(database, onSaved) {
  const options = { schema: databaseSchema };
  const save = useChange(
    (api, values) =>
      database
        ? api.patch(`/databases/${database.id}`, values, options)
        : api.post('/databases', values, options),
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
  return useChange((api) => api.delete(path, SLOW_CALL), onDeleted, { deletedPath: path });
}

/** The active `services` that check a database, and its `columns` as `{ name, help, example }`. */
export function useDatabaseGuide(databaseId) {
  const linked = (useServices().data ?? []).filter((service) => service.databaseId === databaseId);
  const all = [
    ...linked.flatMap((service) => findUseCase(service)?.columns ?? []),
    ...PLAIN_COLUMNS,
  ];
  return {
    services: linked.filter(({ archived }) => !archived),
    columns: all.filter(
      (column, index) => all.findIndex(({ name }) => name === column.name) === index,
    ),
  };
}

export function downloadOf({ id, name }, format) {
  const fileName = `${name.replace(/[\s/\\:*?"<>|%#]+/g, '-')}.${format}`;
  return { path: `/databases/${id}/export`, params: { format }, fileName };
}

export function templateFile(columns) {
  return { text: templateCsv({ columns }), fileName: 'template.csv' };
}
