import { readFile } from 'node:fs/promises';
import escapeHtml from 'escape-html';

const POLICY = new URL('privacyPolicy.html', import.meta.url);

/** Serves the privacy policy, to which the app and its store pages link. */
export async function privacyPolicy(app, { config }) {
  const blanks = {
    publisher: config.PUBLISHER_NAME ?? 'the owner of this server, whose name has not been set',
    contact: config.PUBLISHER_CONTACT ?? "the support address on the app's store page",
  };
  const template = await readFile(POLICY, 'utf8');
  const page = template.replace(/\{\{(\w+)\}\}/g, (_, name) => escapeHtml(blanks[name]));

  app.get('/privacy', { schema: { hide: true } }, (request, reply) =>
    reply.type('text/html; charset=utf-8').send(page),
  );
}
