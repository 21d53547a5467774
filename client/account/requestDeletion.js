import { deletionOutcomeSchema } from '@scanstead/core/schemas/auth.js';

/** The server goes through every scan of the organisation, which can outlast an ordinary call. */
const DELETION_TIMEOUT_MS = 120_000;
const OPTIONS = { schema: deletionOutcomeSchema, timeout: DELETION_TIMEOUT_MS };

export function requestDeletion(api, confirmation) {
  return api.post('/account/deletion', confirmation, OPTIONS);
}

export function requestDeletionOf(api, user) {
  return api.delete(`/users/${user.id}`, OPTIONS);
}
