import { useLocation } from 'react-router';

const VISIT_KEY = 'providerVisit';

/** Leaves for the provider's page. The verifier and the page that was asked for wait in this tab. */
export function useVisitProvider() {
  const wanted = useLocation().state?.wanted;

  return async function visitProvider(start) {
    if (!window.isSecureContext) {
      throw new Error('Open the console over https:// to sign in this way.');
    }
    const verifier = crypto.randomUUID() + crypto.randomUUID();
    const returnUrl = `${window.location.origin}/console/sign-in/return`;
    const { url } = await start({ challenge: await sha256(verifier), returnUrl });
    sessionStorage.setItem(VISIT_KEY, JSON.stringify({ verifier, wanted }));
    window.location.assign(url);
  };
}

export function savedVisit() {
  return JSON.parse(sessionStorage.getItem(VISIT_KEY)) ?? { verifier: '' };
}

async function sha256(text) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
