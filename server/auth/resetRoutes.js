import { resetRequestSchema, resetSchema, sessionSchema } from '@scanstead/core/schemas/auth.js';
import { Refusal } from '../errors.js';
import { ANYONE } from './authenticate.js';
import { prepareResetMail, resetPassword } from './passwordReset.js';
import { prepareAddressMail } from './takeBackAddress.js';

const tags = ['Accounts'];
const NO_MAIL = 'E-mail is not set up on this server.';

export async function resetRoutes(app, { pool, now, mailer }) {
  async function mailCode({ body, ip, log }, prepareMail, adviceWithoutMail) {
    if (!mailer) throw new Refusal(409, 'not_set_up', `${NO_MAIL} ${adviceWithoutMail}`);
    const mail = await prepareMail(pool, body.email, ip, now());
    // Waiting for the mail server would give away which addresses have an account.
    if (mail) mailer.sendMail(mail).catch((err) => log.error({ err }, 'code not sent'));
    return {};
  }

  app.post('/auth/address-code', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'E-mail a code for taking an address back from the account that has it',
      body: resetRequestSchema,
    },
    handler: (request) => mailCode(request, prepareAddressMail, 'Ask whoever runs it for help.'),
  });

  app.post('/auth/reset', {
    config: ANYONE,
    schema: { tags, summary: 'E-mail a code for resetting a password', body: resetRequestSchema },
    handler: (request) =>
      mailCode(request, prepareResetMail, 'Ask your administrator for a new password.'),
  });

  app.post('/auth/reset/confirm', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Set a new password with the e-mailed code',
      body: resetSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => resetPassword(pool, body, now()),
  });
}
