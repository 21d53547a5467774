import { ANYONE } from '../auth/authenticate.js';
import { Refusal } from '../errors.js';

export async function healthRoutes(app, { pool }) {
  app.get('/health', {
    config: ANYONE,
    logLevel: 'warn',
    schema: { tags: ['Server'], summary: 'Answer 200 when PostgreSQL does' },
    async handler() {
      await pool.query('select 1').catch(() => {
        throw new Refusal(503, 'database_down', 'PostgreSQL does not answer.');
      });
      return { status: 'ok' };
    },
  });
}
