import {
  credentialsSchema,
  registrationSchema,
  resetRequestSchema,
  resetSchema,
  sessionSchema,
} from '@scanstead/core/schemas/auth.js';
import { timeZoneSchema } from '@scanstead/core/schemas/common.js';
import { emailSchema } from '@scanstead/core/schemas/user.js';
import { useWatch } from 'react-hook-form';
import { useApi } from '../ApiContext.js';
import { useSubmitForm } from '../useSubmitForm.js';

/** A form that is posted, together with `unseen`, to a `path` that answers with a session. */
function useSessionForm({ path, unseen, onSession, ...form }) {
  const api = useApi();
  return useSubmitForm({
    ...form,
    async onSubmit(values) {
      await onSession(await api.post(path, { ...values, ...unseen }, { schema: sessionSchema }));
    },
  });
}

/** The form's `email` is the username while that is an address, which a reset code can go to. */
export function useSignInForm(onSession) {
  const form = useSessionForm({
    path: '/auth/login',
    schema: credentialsSchema,
    defaultValues: { username: '', password: '' },
    onSession,
  });
  const username = useWatch({ control: form.control, name: 'username' });
  return { ...form, email: emailSchema.safeParse(username).data };
}

export function useRegisterForm(onSession) {
  return useSessionForm({
    path: '/auth/register',
    schema: registrationSchema.omit({ timeZone: true }),
    defaultValues: { organisationName: '', email: '', password: '' },
    unseen: { timeZone: deviceTimeZone() },
    onSession,
  });
}

function deviceTimeZone() {
  return timeZoneSchema.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}

export function useResetRequestForm(email, onSent) {
  const api = useApi();
  return useSubmitForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await api.post('/auth/reset', values);
      onSent(values.email);
    },
  });
}

export function useNewPasswordForm(email, onSession) {
  return useSessionForm({
    path: '/auth/reset/confirm',
    schema: resetSchema.omit({ email: true }),
    defaultValues: { code: '', password: '' },
    unseen: { email },
    onSession,
  });
}
