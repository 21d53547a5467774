import { SERVICE_LISTS, serviceSchema } from '@scanstead/core/schemas/service.js';
import { useState } from 'react';
import { changedFields, useChange } from './calls.js';
import { mergeEdits } from './mergeEdits.js';
import { newId } from './newId.js';
import { asTypedService, typedServiceSchema } from './typedService.js';
import { serviceWords as words } from './words/services.js';

const REPLY = { schema: serviceSchema };

/** Posts a new service. Trying again after a lost reply makes no second one. */
export function useServiceCreation(path, onCreated) {
  const [requestId] = useState(newId);
  return useChange((api, values) => api.post(path, { ...values, requestId }, REPLY), onCreated);
}

/**
 * Sends the `values` of a `form` that differ from the service as it was opened. If someone else has
 * changed one of the same lists meanwhile, nothing is saved, and their edits join those in the form.
 */
export function useServiceChange(service, onSaved) {
  const [opened, setOpened] = useState(service);

  async function send(api, { values, form }) {
    const path = `/services/${opened.id}`;
    // What the form would send unedited. A service whose database was deleted fails that schema.
    const untouched = typedServiceSchema(opened).safeParse(asTypedService(opened)).data ?? opened;
    const changes = changedFields({ ...untouched, archived: service.archived }, values);
    try {
      return await api.patch(path, { ...changes, expected: listsOf(opened) }, REPLY);
    } catch (error) {
      if (error.code !== 'changed_meanwhile') throw error;
      mergeIntoForm(await api.get(path, REPLY), form);
      throw new Error(`${error.message} ${words.editsMerged}`, { cause: error });
    }
  }

  function mergeIntoForm(current, { getValues, setValue }) {
    for (const list of SERVICE_LISTS) {
      setValue(
        list,
        mergeEdits({ opened: opened[list], mine: getValues(list), theirs: current[list] }),
      );
    }
    setOpened({ ...opened, ...listsOf(current) });
  }

  return useChange(send, onSaved);
}

function listsOf(service) {
  return Object.fromEntries(SERVICE_LISTS.map((list) => [list, service[list]]));
}
