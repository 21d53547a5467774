import { resolveTxt } from 'node:dns/promises';
import { createTransport } from 'nodemailer';

/** The parts that reach outside, as production has them. `mailer` is null without SMTP settings. */
export function realWorld({ SMTP_URL, MAIL_FROM }) {
  return {
    now: () => new Date(),
    mailer: SMTP_URL ? createTransport(SMTP_URL, { from: MAIL_FROM }) : null,
    resolveTxt,
  };
}
