import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import axios from 'axios';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { publicAddress } from '../auth/browserSignIn.js';

export const CALLBACK_PATH = '/auth/google/callback';

/** OpenID Connect's code flow. The state is also the nonce, which ties a token to its own sign-in. */
export function createOpenIdClient(config, { issuer, authorizationUrl, tokenUrl, keysUrl }) {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const client = {
    client_id: config.GOOGLE_CLIENT_ID,
    redirect_uri: publicAddress(config, CALLBACK_PATH),
  };

  function signInUrl(state) {
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid email',
      prompt: 'select_account',
      state,
      nonce: state,
    });
    return `${authorizationUrl}?${query}`;
  }

  async function verifiedClaims({ code, state }) {
    const form = new URLSearchParams({
      ...client,
      client_secret: config.GOOGLE_CLIENT_SECRET,
      grant_type: 'authorization_code',
      code,
    });
    const { data } = await axios.post(tokenUrl, form, { timeout: API_TIMEOUT_MS, proxy: false });
    const { payload } = await jwtVerify(data.id_token, keys, {
      issuer,
      audience: client.client_id,
      requiredClaims: ['sub', 'exp', 'email'],
    });
    if (payload.nonce !== state) throw new Error('The token is for another sign-in.');
    if (payload.email_verified !== true) throw new Error('The address is not verified.');
    return payload;
  }

  return { signInUrl, verifiedClaims };
}
