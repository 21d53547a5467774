import Fastify from 'fastify';

export const LOOPBACK = '127.0.0.1';

/** Serves `pages`, which maps a path to a function from its query to its body, on a free port. */
export async function servePages(pages) {
  const app = Fastify({ forceCloseConnections: true });
  for (const [path, render] of Object.entries(pages)) {
    app.get(path, async ({ query }, reply) =>
      reply.type('text/html; charset=utf-8').send(await render(query)),
    );
  }
  return { url: await app.listen({ port: 0, host: LOOPBACK }), stop: () => app.close() };
}

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function page(title, parts) {
  return `<!doctype html><meta name="viewport" content="width=device-width"><title>${title}</title>
    <body style="font-family: sans-serif"><h2>${title}</h2>${parts.join('')}`;
}

/** A button that sends `fields` to `action`. */
export function formButton({ label, method, action, fields }) {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<form method="${method}" action="${escapeHtml(action)}">
    ${inputs.join('')}<p><button>${escapeHtml(label)}</button></form>`;
}
