import { providerPageSchema, sessionSchema, ssoStartSchema } from '@scanstead/core/schemas/auth.js';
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
  const start = (trip) => api.post('/auth/google', trip, { schema: providerPageSchema });
  return useSubmitForm({ schema: z.object({}), onSubmit: () => visitProvider(start) });
}

export function useSsoSignInForm(email, visitProvider) {
  const api = useApi();
  return useSubmitForm({
    schema: ssoStartSchema.pick({ domain: true }),
    defaultValues: { domain: email.split('@').pop() },
    onSubmit({ domain }) {
      const start = (trip) =>
        api.get('/auth/sso', { params: { domain, ...trip }, schema: providerPageSchema });
      return visitProvider(start);
    },
  });
}

export function exchangeCode(api, returnedUrl, verifier) {
  const code = /[?&]code=(\w+)/.exec(returnedUrl)?.[1] ?? '';
  return api.post('/auth/exchange', { code, verifier }, { schema: sessionSchema });
}
