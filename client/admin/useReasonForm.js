import { voidSchema } from '@scanstead/core/schemas/review.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange } from './calls.js';

/** Asks why something is taken back, and posts that to `path`. The reply must satisfy `schema`. */
export function useReasonForm({ path, schema, hint }, onDone) {
  const send = useChange((api, values) => api.post(path, values, { schema }), onDone);
  const form = useSubmitForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    onSubmit: send.mutateAsync,
  });
  return { ...form, fields: [{ type: 'text', name: 'reason', label: 'Reason', hint }] };
}
