import { deletionSchema } from '@scanstead/core/schemas/auth.js';
import { UNCACHED, useRead } from '../admin/calls.js';
import { useSubmitForm } from '../useSubmitForm.js';

const PATH = '/account/deletion';
/** Every scan of the organisation is looked at, which can outlast an ordinary call. */
const DELETION_TIMEOUT_MS = 120_000;

/** Reads `{ deletesOrganisation }`: whether the user is the last administrator. */
export function useDeletionOutcome() {
  return useRead(PATH, UNCACHED);
}

export function useDeletionForm(onSubmit) {
  return useSubmitForm({
    schema: deletionSchema,
    defaultValues: { organisationName: '' },
    onSubmit,
  });
}

export function requestDeletion(api, confirmation) {
  return api.post(PATH, confirmation, { timeout: DELETION_TIMEOUT_MS });
}
