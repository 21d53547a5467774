import {
  credentialsSchema,
  providerPageSchema,
  sessionSchema,
  ssoStartSchema,
} from '@scanstead/core/schemas/auth.js';
import { z } from 'zod';
import { useApi } from '../ApiContext.js';
import { useSubmitForm } from '../useSubmitForm.js';

/*
 * Google and single sign-on both pass through a browser, which phone and console reach in their own
 * ways. Each gives a `visitProvider(start)`. It makes a verifier, calls `start({ challenge,
 * returnUrl })`, opens the `url` in the reply, and hands the address that comes back to
 * `exchangeCode`.
 */

export function useGoogleForm(visitProvider) {
  const api = useApi();
  const start = (attempt) => api.post('/auth/google', attempt, { schema: providerPageSchema });
  return useSubmitForm({ schema: z.object({}), onSubmit: () => visitProvider(start) });
}

/** Whether `exchangeCode` failed because this is the user's first Google sign-in. */
export function needsPassword(error) {
  return error.code === 'password_needed';
}

export function useGooglePasswordForm(returnedUrl, verifier, onSession) {
  const api = useApi();
  return useSubmitForm({
    schema: credentialsSchema.pick({ password: true }),
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await onSession(await exchangeCode(api, returnedUrl, verifier, password));
    },
  });
}

export function useSsoSignInForm(email, visitProvider) {
  const api = useApi();
  return useSubmitForm({
    schema: ssoStartSchema.pick({ domain: true }),
    defaultValues: { domain: email.split('@').pop() },
    onSubmit({ domain }) {
      const start = (attempt) =>
        api.get('/auth/sso', { params: { domain, ...attempt }, schema: providerPageSchema });
      return visitProvider(start);
    },
  });
}

export function exchangeCode(api, returnedUrl, verifier, password) {
  const code = /[?&]code=(\w+)/.exec(returnedUrl)?.[1] ?? '';
  return api.post('/auth/exchange', { code, verifier, password }, { schema: sessionSchema });
}
