import { resolveTxt } from 'node:dns/promises';
import { createTransport } from 'nodemailer';

/** Google's OpenID Connect addresses. Its tokens name their issuer in either of two ways. */
const GOOGLE = {
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

/** The parts that reach outside, as production has them. `mailer` is null without SMTP settings. */
export function realWorld({ SMTP_URL, MAIL_FROM }) {
  return {
    now: () => new Date(),
    mailer: SMTP_URL ? createTransport(SMTP_URL, { from: MAIL_FROM }) : null,
    resolveTxt,
    google: GOOGLE,
  };
}
