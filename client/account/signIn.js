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
import { useUsernameForm } from './takeBackAddress.js';

/** Posts a form's values, together with `extraFields`, to a `path` that answers with a session. */
function usePostForSession(path, onSession, extraFields) {
  const api = useApi();
  return async (values) =>
    onSession(await api.post(path, { ...values, ...extraFields }, { schema: sessionSchema }));
}

/** The form's `email` is the username while that is an address, which a reset code can go to. */
export function useSignInForm(onSession) {
  const form = useSubmitForm({
    schema: credentialsSchema,
    defaultValues: { username: '', password: '' },
    onSubmit: usePostForSession('/auth/login', onSession),
  });
  const username = useWatch({ control: form.control, name: 'username' });
  return { ...form, email: emailSchema.safeParse(username).data };
}

export function useRegisterForm(onSession) {
  return useUsernameForm({
    usernameField: 'email',
    schema: registrationSchema.omit({ timeZone: true }),
    defaultValues: { organisationName: '', email: '', password: '' },
    onSubmit: usePostForSession('/auth/register', onSession, { timeZone: deviceTimeZone() }),
  });
}

function deviceTimeZone() {
  return timeZoneSchema.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}

/** `onCode` gets the address once a code has gone to it, or after `skipSending` if one already had. */
export function useResetRequestForm(email, onCode) {
  const api = useApi();
  const form = useSubmitForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await api.post('/auth/reset', values);
      onCode(values.email);
    },
  });
  return { ...form, skipSending: form.handleSubmit((values) => onCode(values.email)) };
}

export function useNewPasswordForm(email, onSession) {
  return useSubmitForm({
    schema: resetSchema.omit({ email: true }),
    defaultValues: { code: '', password: '' },
    onSubmit: usePostForSession('/auth/reset/confirm', onSession, { email }),
  });
}
