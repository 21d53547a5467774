import { defaultDuplicatePolicy, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { initialSettings } from '@scanstead/core/useSetup.js';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '../useSubmitForm.js';
import { changedFields, useChange } from './calls.js';
import { useDatabases } from './databases.js';
import { serviceSections, setupFields } from './serviceFields.js';
import { NEW_DATABASE, typedServiceSchema, typedSetupSchema } from './typedService.js';

const BLANK = serviceInputSchema.parse({
  name: 'Blank',
  validation: 'database',
  databaseId: NEW_DATABASE,
});

/** Makes a use's service with its database and questions. */
export function useSetupForm(use, onCreated) {
  const create = useChange((api, values) => api.post('/services/from-use', values), onCreated);
  const form = useSubmitForm({
    schema: typedSetupSchema,
    defaultValues: {
      use: use.id,
      name: use.title,
      settings: initialSettings(use),
      limit: { ...BLANK.limit, ...use.service.limit },
    },
    onSubmit: create.mutateAsync,
  });
  return { ...form, fields: setupFields(use, useWatch({ control: form.control })) };
}

/** Edits `service`, or without one creates a blank service. */
export function useServiceForm(service, onSaved) {
  const databases = useDatabases().data;
  const saved = service ?? BLANK;
  const makeDatabase = useChange((api, name) => api.post('/databases', { name }));
  const save = useChange(send, onSaved);
  const form = useSubmitForm({
    schema: typedServiceSchema(saved),
    defaultValues: { ...saved, name: service?.name ?? '', kioskPin: '' },
    onSubmit: async (values) =>
      save.mutateAsync({ ...values, databaseId: await databaseIdFor(values) }),
  });
  const { defaultValues, dirtyFields } = form.formState;
  const typed = useWatch({ control: form.control });

  function send(api, values) {
    if (!service) return api.post('/services', values);
    const asOpened = typedServiceSchema(saved).parse(defaultValues);
    return api.patch(`/services/${service.id}`, changedFields(asOpened, values));
  }

  async function databaseIdFor({ databaseId, name }) {
    if (databaseId !== NEW_DATABASE) return databaseId;
    const { id } = await makeDatabase.mutateAsync(name);
    // If the service is then refused, the next try makes no second database.
    form.setValue('databaseId', id);
    return id;
  }

  function onValidationChosen(validation) {
    if (validation === 'url' && typed.databaseId === NEW_DATABASE) {
      form.setValue('databaseId', null);
    }
    if (service || dirtyFields.duplicates) return;
    form.resetField('duplicates', { defaultValue: defaultDuplicatePolicy(validation) });
  }

  return {
    ...form,
    typed,
    sections: serviceSections(typed, {
      databases,
      hasPin: Boolean(saved.kioskPin),
      onValidationChosen,
    }),
  };
}
