import { OAuth2Server } from 'oauth2-mock-server';
import { formButton, LOOPBACK, page, servePages } from './pages.js';

/** Stands in for Google. Its page offers `emails`, and it signs in whoever `login_hint` names. */
export async function startOpenIdProvider(emails) {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, LOOPBACK);
  const issuer = `http://${LOOPBACK}:${provider.address().port}`;
  provider.issuer.url = issuer;

  const emailsByCode = new Map();
  provider.service.on('beforeAuthorizeRedirect', ({ url }, { query }) => {
    emailsByCode.set(url.searchParams.get('code'), query.login_hint);
  });
  provider.service.on('beforeTokenSigning', ({ payload }, { body }) => {
    const email = emailsByCode.get(body.code);
    Object.assign(payload, { sub: `subject-of-${email}`, email, email_verified: true });
  });

  function offerUsers(query) {
    const buttons = emails.map((email) =>
      formButton({
        label: email,
        method: 'get',
        action: `${issuer}/authorize`,
        fields: { ...query, login_hint: email },
      }),
    );
    return page('Stand-in for Google', buttons);
  }
  const pages = await servePages({ '/': offerUsers });

  return {
    settings: { GOOGLE_CLIENT_ID: 'stand-in-client', GOOGLE_CLIENT_SECRET: 'stand-in-secret' },
    google: {
      issuer,
      authorizationUrl: `${pages.url}/`,
      tokenUrl: `${issuer}/token`,
      keysUrl: `${issuer}/jwks`,
    },
    service: provider.service,
    stop: () => Promise.all([pages.stop(), provider.stop()]),
  };
}
