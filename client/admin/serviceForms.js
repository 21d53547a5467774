import {
  defaultDuplicatePolicy,
  needsDatabase,
  NEW_DATABASE,
  serviceInputSchema,
} from '@scanstead/core/schemas/service.js';
import { initialSettings } from '@scanstead/core/useCases/setup.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { useDatabases } from './databases.js';
import { mainFields, setupFields } from './serviceFields.js';
import { foldedParts } from './serviceParts.js';
import { useServices } from './services.js';
import { sharedDatabaseWarning } from './sharedDatabase.js';
import {
  asTypedService,
  takesDatabase,
  typedServiceSchema,
  typedSetupSchema,
} from './typedService.js';
import { useMatchPattern } from './useMatchPattern.js';
import { useServiceChange, useServiceCreation } from './useServiceSave.js';

const BLANK = serviceInputSchema.parse({
  name: 'Blank',
  validation: 'database',
  databaseId: NEW_DATABASE,
});

/** Makes a use case's service with its database and questions. */
export function useSetupForm(useCase, onCreated) {
  const create = useServiceCreation('/services/from-use', onCreated);
  const form = useSubmitForm({
    schema: typedSetupSchema,
    defaultValues: {
      use: useCase.id,
      name: useCase.title,
      settings: initialSettings(useCase),
      limit: { ...BLANK.limit, ...useCase.service.limit },
    },
    onSubmit: create.mutateAsync,
  });
  return { ...form, fields: setupFields(useCase, useWatch({ control: form.control })) };
}

/**
 * Edits `service`, or without one creates a blank service. The form also holds what is `typed`, the
 * main `fields`, the folded `parts`, a `warning` and the result of `chosenDatabase`. Its `restore`
 * saves an archived service as active.
 */
export function useServiceForm(service, onSaved) {
  const databases = useDatabases().data;
  const services = useServices().data;
  const saved = service ?? { ...BLANK, name: '' };
  const create = useServiceCreation('/services', onSaved);
  const change = useServiceChange(service, onSaved);
  const form = useSubmitForm({
    schema: typedServiceSchema(saved),
    defaultValues: asTypedService(saved),
    onSubmit(values) {
      if (!service) return create.mutateAsync(values);
      const archived = service.archived && !form.getValues('restores');
      return change.mutateAsync({ values: { ...values, archived }, form });
    },
  });
  const { dirtyFields, errors } = form.formState;
  const typed = useWatch({ control: form.control });
  const patternFields = useMatchPattern(form, typed);
  const chosen = chosenDatabase(typed, databases);

  function onValidationChosen(validation) {
    if (validation === 'url' && typed.databaseId === NEW_DATABASE) {
      form.setValue('databaseId', null);
    }
    if (needsDatabase(validation) && !typed.databaseId) {
      form.setValue('databaseId', NEW_DATABASE);
    }
    if (service || dirtyFields.duplicates) return;
    form.setValue('duplicates', defaultDuplicatePolicy(validation));
  }

  function restore() {
    form.setValue('restores', true);
    return form.submit();
  }

  const hasPin = Boolean(saved.kioskPin);
  return {
    ...form,
    ...chosen,
    typed,
    restore,
    warning: sharedDatabaseWarning(typed, services),
    fields: mainFields(typed, onValidationChosen),
    parts: foldedParts(typed, { ...chosen, databases, hasPin, patternFields, errors }),
  };
}

/** `columns` is null when the service has no database. `database` is undefined while it is still to be made. */
function chosenDatabase(typed, databases = []) {
  if (!takesDatabase(typed) || !typed.databaseId) return { columns: null };
  const database = databases.find(({ id }) => id === typed.databaseId);
  return { database, columns: database?.columnNames ?? [], isDatabaseEmpty: !database?.rowCount };
}
