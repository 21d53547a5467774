import { deletionOutcomeSchema, deletionSchema } from '@scanstead/core/schemas/auth.js';
import { UNCACHED, useRead } from '../admin/calls.js';
import { useSubmitForm } from '../useSubmitForm.js';

/** Reads `{ deletesOrganisation }`: whether the user is the last administrator. */
export function useDeletionOutcome() {
  return useRead('/account/deletion', { schema: deletionOutcomeSchema, ...UNCACHED });
}

/** Only the last administrator has a field to fill in. */
export function useDeletionForm(deletesOrganisation, onSubmit) {
  const defaultValues = deletesOrganisation ? { organisationName: '' } : {};
  return useSubmitForm({ schema: deletionSchema, defaultValues, onSubmit });
}
