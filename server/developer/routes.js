import {
  apiKeySchema,
  developerSchema,
  signingSecretSchema,
} from '@scanstead/core/schemas/developer.js';
import { API_KEY_PREFIX, requirePerson } from '../auth/authenticate.js';
import { newSecret } from '../auth/secrets.js';
import { findDeveloperSettings, replaceApiKey, replaceSigningSecret } from './queries.js';

const tags = ['Developer'];

export async function developerRoutes(app, { pool, now }) {
  app.addHook('preHandler', requirePerson);

  app.get('/developer', {
    schema: {
      tags,
      summary: "Read the API key's ending and the postbacks' signing secret",
      response: { 200: developerSchema },
    },
    handler: ({ user }) => findDeveloperSettings(pool, user.orgId),
  });

  app.post('/developer/api-key', {
    schema: {
      tags,
      summary: 'Make an API key in place of the present one. It is shown only this once',
      response: { 200: apiKeySchema },
    },
    async handler({ user }) {
      const key = API_KEY_PREFIX + newSecret();
      await replaceApiKey(pool, user.orgId, key, now());
      return { key };
    },
  });

  app.post('/developer/signing-secret', {
    schema: {
      tags,
      summary: 'Make a signing secret in place of the present one',
      response: { 200: signingSecretSchema },
    },
    handler: ({ user }) => replaceSigningSecret(pool, user.orgId),
  });
}
