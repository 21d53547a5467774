import { resolveTxt } from 'node:dns/promises';
import { createTransport } from 'nodemailer';

/** Google's OpenID Connect addresses. Its tokens name their issuer in either of two ways. */
const GOOGLE = {
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/i;

/** The parts that reach outside, as production has them. `mailer` is null without SMTP settings. */
export function realExternals({ SMTP_URL, MAIL_FROM }) {
  return {
    now: () => new Date(),
    mailer: SMTP_URL ? createMailer(SMTP_URL, MAIL_FROM) : null,
    resolveTxt,
    google: GOOGLE,
  };
}

/** A password never crosses a network unencrypted, so a server without STARTTLS gets none. */
function createMailer(smtpUrl, from) {
  const url = new URL(smtpUrl);
  if (url.password && !LOOPBACK.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return createTransport(url.href, { from });
}
