import { isEmailAddress } from '@scanstead/core/schemas/user.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../ApiContext.js';
import { useSubmitForm } from '../useSubmitForm.js';

/**
 * A `useSubmitForm` whose field `usernameField` becomes a username. Once the server has said that an
 * e-mail address is in use, `takeBack` holds that `email` and the mutation `mailing`, which sends it
 * the code for the form's field `addressCode`.
 */
export function useUsernameForm({ usernameField, onSubmit, ...options }) {
  const api = useApi();
  const [email, setEmail] = useState(null);
  const mailing = useMutation({ mutationFn: () => api.post('/auth/address-code', { email }) });

  async function submit(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error.code !== 'username_taken') throw error;
      const username = values[usernameField];
      setEmail(isEmailAddress(username) ? username : null);
      mailing.reset();
      form.setError(usernameField, { message: error.message });
    }
  }

  const form = useSubmitForm({ ...options, onSubmit: submit });
  return { ...form, takeBack: email && { email, mailing } };
}
