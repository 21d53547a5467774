import { KB } from '@scanstead/core/common/limits.js';
import { diagnosticSchema } from '@scanstead/core/schemas/diagnostic.js';
import { ANYONE } from '../auth/authenticate.js';
import { saveDiagnostic } from './queries.js';

const MAX_DIAGNOSTIC_BYTES = 4 * KB;

export async function diagnosticRoutes(app, { pool, now }) {
  app.post('/diagnostics', {
    config: ANYONE,
    bodyLimit: MAX_DIAGNOSTIC_BYTES,
    // The request log would hold the sender's address.
    logLevel: 'error',
    schema: { tags: ['Phones'], summary: 'Report an error anonymously', body: diagnosticSchema },
    async handler({ body }) {
      await saveDiagnostic(pool, body, now());
      return {};
    },
  });
}
