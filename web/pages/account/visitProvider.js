const VERIFIER_KEY = 'signInVerifier';

/** Leaves for the provider's page. The verifier waits in this tab for the way back. */
export async function visitProvider(start) {
  if (!window.isSecureContext) {
    throw new Error('Open the console over https:// to sign in this way.');
  }
  const verifier = crypto.randomUUID() + crypto.randomUUID();
  const returnUrl = `${window.location.origin}/console/sign-in/return`;
  const { url } = await start({ challenge: await sha256(verifier), returnUrl });
  sessionStorage.setItem(VERIFIER_KEY, verifier);
  window.location.assign(url);
}

export function savedVerifier() {
  return sessionStorage.getItem(VERIFIER_KEY) ?? '';
}

async function sha256(text) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
