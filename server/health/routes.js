import { ANYONE } from '../auth/authenticate.js';
import { Refusal } from '../errors.js';

export async function healthRoutes(app, { pool }) {
  app.get('/health', {
    config: ANYONE,
    logLevel: 'warn',
    schema: { tags: ['Server'], summary: 'Answer 200 when PostgreSQL does and postbacks go out' },
    async handler(request) {
      await pool.query('select 1').catch((err) => {
        request.log.warn({ err }, 'PostgreSQL does not answer');
        throw new Refusal(503, 'database_down', 'PostgreSQL does not answer.');
      });
      if (!app.worker.isWorking()) {
        throw new Refusal(503, 'worker_down', 'Postbacks are not being sent.');
      }
      return { status: 'ok' };
    },
  });
}
