import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { escapeHtml, LOOPBACK, page, servePages } from './pages.js';

/** An SMTP server that keeps what it is sent, and a page that shows it. */
export async function startMailbox() {
  const messages = [];
  const arrivals = new EventEmitter();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const message = { to: envelope.rcptTo[0].address, source: await text(stream) };
      messages.unshift(message);
      accept();
      arrivals.emit(message.to, message);
    },
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');

  const show = ({ source }) => `<hr><pre>${escapeHtml(source)}</pre>`;
  const pages = await servePages({ '/': () => page('Mailbox', messages.map(show)) });

  return {
    url: pages.url,
    settings: {
      SMTP_URL: `smtp://${LOOPBACK}:${smtp.server.address().port}`,
      MAIL_FROM: 'Scanstead <mail@scanstead.example>',
    },
    messages,
    nextMessageTo: async (address) => (await once(arrivals, address))[0],
    stop: () => Promise.all([pages.stop(), new Promise((resolve) => smtp.close(resolve))]),
  };
}
