import { browserStartSchema, providerPageSchema } from '@scanstead/core/schemas/auth.js';
import { z } from 'zod';
import { ANYONE } from '../auth/authenticate.js';
import { beginBrowserSignIn, endBrowserSignIn, notSetUp } from '../auth/browserSignIn.js';
import { Refusal } from '../errors.js';
import { findGoogleUser } from './findGoogleUser.js';
import { CALLBACK_PATH, createOpenIdClient } from './openId.js';

const method = 'google';
const callbackSchema = z.object({ state: z.string().default(''), code: z.string().optional() });

export async function googleRoutes(app, parts) {
  const { config, pool } = parts;
  const google = config.GOOGLE_CLIENT_ID && createOpenIdClient(config, parts.google);

  async function requireGoogle() {
    if (!google) throw notSetUp('Google sign-in');
  }

  async function identify({ query, log }) {
    if (!query.code) throw new Refusal(403, 'cancelled', 'The sign-in was cancelled.');
    const claims = await google.verifiedClaims(query).catch(({ message }) => {
      log.warn({ reason: message }, 'Google sign-in refused');
      throw new Refusal(403, 'not_confirmed', 'Google did not confirm your address. Try again.');
    });
    return findGoogleUser(pool, claims);
  }

  app.post('/auth/google', {
    config: ANYONE,
    schema: {
      tags: ['Accounts'],
      summary: 'Start a Google sign-in',
      body: browserStartSchema,
      response: { 200: providerPageSchema },
    },
    onRequest: requireGoogle,
    async handler({ body, ip }) {
      return { url: google.signInUrl(await beginBrowserSignIn(parts, ip, { ...body, method })) };
    },
  });

  app.get(CALLBACK_PATH, {
    config: ANYONE,
    schema: { hide: true, querystring: callbackSchema },
    onRequest: requireGoogle,
    handler(request, reply) {
      const { state } = request.query;
      return endBrowserSignIn(parts, reply, { method, state, identify: () => identify(request) });
    },
  });
}
