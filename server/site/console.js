import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { Refusal } from '../errors.js';

const BUILT_CONSOLE = join(import.meta.dirname, '../../web/dist');

/** Serves the administrators' console. Any address that is no file opens its page, which routes. */
export async function consoleSite(app, { consoleFolder = BUILT_CONSOLE }) {
  const isBuilt = existsSync(join(consoleFolder, 'index.html'));
  if (isBuilt) {
    app.register(staticFiles, { root: consoleFolder, prefix: '/console/', wildcard: false });
  }

  const schema = { hide: true };
  for (const entrance of ['/', '/console']) {
    app.get(entrance, { schema }, (request, reply) => reply.redirect('/console/'));
  }
  app.get('/console/assets/*', { schema }, (request, reply) => reply.callNotFound());
  app.get('/console/*', { schema }, (request, reply) => {
    if (isBuilt) return reply.sendFile('index.html');
    throw new Refusal(404, 'not_built', 'Run npm run build, then start the server again.');
  });
}
