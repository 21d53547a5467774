import { exchangeCode, needsPassword } from '@scanstead/client/account/browserSignIn.js';
import { useState } from 'react';
import { usePhone } from '../../contexts/PhoneContext.js';
import { startSession } from '../../state/session.js';

/**
 * The phone's side of the forms in client/account. When a first Google sign-in stops to ask for the
 * password, `passwordStep` holds the props of GooglePasswordSheet.
 */
export function useSignIn() {
  const phone = usePhone();
  const { newId, sha256, signInBrowser } = phone.device;
  const [unfinished, setUnfinished] = useState(null);
  const onSession = (session) => startSession(phone, session);

  async function visitProvider(start) {
    const verifier = newId() + newId();
    const challenge = await sha256(verifier);
    const { url } = await start({ challenge, returnUrl: signInBrowser.returnUrl });
    const returnedUrl = await signInBrowser.open(url);
    if (!returnedUrl) return;
    try {
      await onSession(await exchangeCode(phone.api, returnedUrl, verifier));
    } catch (error) {
      if (!needsPassword(error)) throw error;
      setUnfinished({ question: error.message, returnedUrl, verifier });
    }
  }

  const passwordStep = unfinished && {
    ...unfinished,
    onSession,
    onClose: () => setUnfinished(null),
  };
  return { onSession, visitProvider, passwordStep };
}
