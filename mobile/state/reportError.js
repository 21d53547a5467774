import { sendDiagnostic } from '@scanstead/client/account/sendDiagnostic.js';

/** Sends an error to diagnostics. Never rejects. */
export function reportError({ api, device }, error) {
  const { platform, appVersion } = device;
  return sendDiagnostic(api, { platform, appVersion }, error);
}
