import { SECOND_MS } from '@scanstead/core/common/days.js';
import { changesQuerySchema, changesSchema } from '@scanstead/core/schemas/changes.js';
import { MEMBERS, requirePerson } from '../auth/authenticate.js';
import { waitForChanges } from './waitForChanges.js';
import { startWatcher } from './watcher.js';

export async function changeRoutes(app, { pool }) {
  const watcher = startWatcher(pool, app.log);
  app.addHook('preClose', async () => watcher.stop());

  app.get('/changes', {
    config: MEMBERS,
    schema: {
      tags: ['Phones'],
      summary: 'Ask what has changed for a phone, and wait until something has',
      querystring: changesQuerySchema,
      response: { 200: changesSchema },
    },
    preHandler: requirePerson,
    async handler({ user, organisation, query }, reply) {
      const waiting = new AbortController();
      const stopWaiting = () => waiting.abort();
      const timer = setTimeout(stopWaiting, query.wait * SECOND_MS);
      reply.raw.once('close', stopWaiting);
      try {
        return await waitForChanges(
          { pool, watcher },
          { user, organisation },
          query,
          waiting.signal,
        );
      } finally {
        clearTimeout(timer);
        stopWaiting();
      }
    },
  });
}
