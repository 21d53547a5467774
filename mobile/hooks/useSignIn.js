import { exchangeCode } from '@scanstead/client/account/browserSignIn.js';
import { usePhone } from '../contexts/PhoneContext.js';
import { startSession } from '../state/session.js';

/** The phone's side of the forms in client/account. */
export function useSignIn() {
  const phone = usePhone();
  const { newId, sha256, signInBrowser } = phone.device;
  const onSession = (session) => startSession(phone, session);

  async function visitProvider(start) {
    const verifier = newId() + newId();
    const challenge = await sha256(verifier);
    const { url } = await start({ challenge, returnUrl: signInBrowser.returnUrl });
    const returnedUrl = await signInBrowser.open(url);
    if (returnedUrl) await onSession(await exchangeCode(phone.api, returnedUrl, verifier));
  }

  return { onSession, visitProvider };
}
