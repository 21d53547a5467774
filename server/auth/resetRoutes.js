import { resetRequestSchema, resetSchema, sessionSchema } from '@scanstead/core/schemas/auth.js';
import { Refusal } from '../errors.js';
import { ANYONE } from './authenticate.js';
import { prepareResetMail, resetPassword } from './passwordReset.js';

const tags = ['Accounts'];
const NO_MAIL = 'E-mail is not set up on this server. Ask your administrator for a new password.';

export async function resetRoutes(app, { pool, now, mailer }) {
  app.post('/auth/reset', {
    config: ANYONE,
    schema: { tags, summary: 'E-mail a code for resetting a password', body: resetRequestSchema },
    async handler({ body, ip, log }) {
      if (!mailer) throw new Refusal(409, 'not_set_up', NO_MAIL);
      const mail = await prepareResetMail(pool, body.email, ip, now());
      // Waiting for the mail server would give away which addresses have an account.
      if (mail) mailer.sendMail(mail).catch((err) => log.error({ err }, 'reset code not sent'));
      return {};
    },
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
