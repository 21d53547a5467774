import formbody from '@fastify/formbody';
import { KB } from '@scanstead/core/common/limits.js';
import { providerPageSchema, ssoStartSchema } from '@scanstead/core/schemas/auth.js';
import { ssoSettingsSchema, ssoStateSchema } from '@scanstead/core/schemas/organisation.js';
import { z } from 'zod';
import { ANYONE, requirePerson } from '../auth/authenticate.js';
import { endBrowserSignIn, notSetUp } from '../auth/browserSignIn.js';
import { proveDomain, saveConnection } from './connections.js';
import { deleteConnection, findConnection } from './queries.js';
import { CALLBACK_PATH, METADATA_PATH, ownAddresses, ownMetadata } from './saml.js';
import { findSamlUser, providerPageUrl } from './signIn.js';

const MAX_RESPONSE_BYTES = 256 * KB;
const callbackSchema = z.object({ SAMLResponse: z.string(), RelayState: z.string().default('') });

export async function ssoRoutes(app, parts) {
  app.addHook('onRequest', async () => {
    if (!parts.config.PUBLIC_URL) throw notSetUp('Single sign-on');
  });
  app.register(signInRoutes, parts);
  app.register(settingsRoutes, parts);
}

async function signInRoutes(app, parts) {
  app.register(formbody);

  app.get('/auth/sso', {
    config: ANYONE,
    schema: {
      tags: ['Accounts'],
      summary: 'Start a single sign-on',
      querystring: ssoStartSchema,
      response: { 200: providerPageSchema },
    },
    handler: async ({ query, ip }) => ({ url: await providerPageUrl(parts, query, ip) }),
  });

  app.post(CALLBACK_PATH, {
    config: ANYONE,
    bodyLimit: MAX_RESPONSE_BYTES,
    schema: { hide: true, body: callbackSchema },
    handler({ body }, reply) {
      const identify = ({ orgId }) => findSamlUser(parts, orgId, body);
      return endBrowserSignIn(parts, reply, { method: 'sso', state: body.RelayState, identify });
    },
  });

  app.get(METADATA_PATH, {
    config: ANYONE,
    schema: { hide: true },
    handler: (request, reply) => reply.type('application/xml').send(ownMetadata(parts.config)),
  });
}

/** A provider can sign in as any administrator, so the API key may not change the connection. */
async function settingsRoutes(app, parts) {
  const { pool, config } = parts;
  const described = { tags: ['Organisation'], response: { 200: ssoStateSchema } };

  async function stateOf({ orgId }) {
    const connection = (await findConnection(pool, orgId)) ?? null;
    return ssoStateSchema.parse({ ...ownAddresses(config), connection });
  }

  app.get('/organisation/sso', {
    schema: { ...described, summary: 'Read the single sign-on settings' },
    handler: ({ user }) => stateOf(user),
  });

  app.post('/organisation/sso', {
    preHandler: requirePerson,
    schema: { ...described, summary: 'Connect an identity provider', body: ssoSettingsSchema },
    async handler({ user, body }) {
      await saveConnection(parts, user.orgId, body);
      return stateOf(user);
    },
  });

  app.post('/organisation/sso/prove', {
    preHandler: requirePerson,
    schema: { ...described, summary: "Look for the domain's TXT record" },
    async handler({ user }) {
      await proveDomain(parts, user.orgId);
      return stateOf(user);
    },
  });

  app.delete('/organisation/sso', {
    preHandler: requirePerson,
    schema: { ...described, summary: 'Remove single sign-on' },
    async handler({ user }) {
      await deleteConnection(pool, user.orgId);
      return stateOf(user);
    },
  });
}
