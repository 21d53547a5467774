import { once } from 'node:events';
import { connect } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { realExternals } from '../../server/realExternals.js';

/** Mails through a server without STARTTLS that goes by this name, and returns the passwords it got. */
async function passwordsHeardAs(host) {
  const passwords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, session, done) {
      passwords.push(password);
      done(null, { user: username });
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  const connection = connect(listener.address().port, '127.0.0.1');
  await once(connection, 'connect');

  const { mailer } = realExternals({
    SMTP_URL: `smtp://app:secret@${host}`,
    MAIL_FROM: 'app@example.com',
  });
  mailer.getSocket = (options, done) => done(null, { connection });
  await Promise.allSettled([mailer.sendMail({ to: 'ada@example.com', text: 'Hello' })]);
  return passwords;
}

test('a mail server elsewhere gets no password without STARTTLS', async () => {
  expect(await passwordsHeardAs('mail.invalid')).toEqual([]);
});

test('a mail server on this computer needs no STARTTLS', async () => {
  expect(await passwordsHeardAs('localhost')).toEqual(['secret']);
});
