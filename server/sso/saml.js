import { generateServiceProviderMetadata, SAML } from '@node-saml/node-saml';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { publicAddress } from '../auth/browserSignIn.js';

export const METADATA_PATH = '/auth/sso/metadata';
export const CALLBACK_PATH = '/auth/sso/callback';

/** The two addresses by which identity providers know this server. */
export function ownAddresses(config) {
  return {
    entityId: publicAddress(config, METADATA_PATH),
    replyUrl: publicAddress(config, CALLBACK_PATH),
  };
}

function ownOptions(config) {
  const { entityId, replyUrl } = ownAddresses(config);
  return { issuer: entityId, callbackUrl: replyUrl, identifierFormat: null };
}

export function ownMetadata(config) {
  return generateServiceProviderMetadata(ownOptions(config));
}

/** node-saml for the one sign-in that `state` names. It accepts an answer to no other request. */
export function samlForSignIn(config, provider, state) {
  const requestId = `_${state}`;
  // PostgreSQL has already expired the sign-in or let it through once, so there is nothing to store.
  const recall = async (id) => (id === requestId ? new Date().toISOString() : null);

  return new SAML({
    ...ownOptions(config),
    entryPoint: provider.signInUrl,
    idpIssuer: provider.entityId,
    idpCert: provider.certificates,
    // Providers differ in which of the two they sign. The library insists on at least one.
    wantAssertionsSigned: false,
    wantAuthnResponseSigned: false,
    disableRequestedAuthnContext: true,
    acceptedClockSkewMs: MINUTE_MS,
    generateUniqueId: () => requestId,
    validateInResponseTo: 'always',
    rejectReplayedAssertions: false,
    cacheProvider: {
      saveAsync: async () => null,
      getAsync: recall,
      consumeAsync: recall,
      removeAsync: recall,
    },
  });
}
