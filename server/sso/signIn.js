import { storableText } from '@scanstead/core/common/text.js';
import { beginBrowserSignIn } from '../auth/browserSignIn.js';
import { invalidField, Refusal } from '../errors.js';
import { findLogin } from '../users/queries.js';
import { freshProvider } from './connections.js';
import { findConnection, findProvedConnection } from './queries.js';
import { samlForSignIn } from './saml.js';

const MAX_REASON_LENGTH = 200;

/** The address of the sign-in page of the domain's identity provider. */
export async function providerPageUrl(parts, { domain, ...attempt }, address) {
  const connection = await findProvedConnection(parts.pool, domain);
  if (!connection) {
    throw invalidField(
      'domain',
      `Single sign-on is not set up for ${domain}. Ask your administrator.`,
    );
  }
  const state = await beginBrowserSignIn(parts, address, {
    ...attempt,
    method: 'sso',
    orgId: connection.orgId,
  });
  const provider = await freshProvider(parts, connection);
  return samlForSignIn(parts.config, provider, state).getAuthorizeUrlAsync(state, {});
}

/** The user that a response names, among those of the organisation whose provider was asked. */
export async function findSamlUser({ pool, config }, orgId, { RelayState, SAMLResponse }) {
  const connection = await findConnection(pool, orgId);
  if (!connection?.proved) throw notAccepted('single sign-on has been switched off');

  const { profile } = await samlForSignIn(config, connection.provider, RelayState)
    .validatePostResponseAsync({ SAMLResponse })
    .catch(({ message }) => {
      throw notAccepted(message);
    });
  if (!profile?.nameID) throw notAccepted('it has no Name ID');

  const login = await findLogin(pool, profile.nameID.trim());
  if (login?.user.orgId !== orgId) {
    const message = `Your organisation has no user named ${profile.nameID}. Ask your administrator to add you.`;
    throw new Refusal(403, 'no_such_user', message);
  }
  return { userId: login.user.id };
}

/** The reason is what an administrator needs to put the provider's settings right. */
function notAccepted(reason) {
  const brief = storableText(reason.slice(0, MAX_REASON_LENGTH));
  const message = `Your identity provider's answer was not accepted (${brief}). Try again, or tell your administrator.`;
  return new Refusal(403, 'not_confirmed', message);
}
