import { DEMO_LOGINS } from '../demo/index.js';
import { startMailbox } from './mailbox.js';
import { startOpenIdProvider } from './openIdProvider.js';
import { LOOPBACK } from './pages.js';
import { startSamlProvider } from './samlProvider.js';
import { startTxtRecords } from './txtRecords.js';

/** One address that the demo knows, and one to see a refusal with. */
const EMAILS = [DEMO_LOGINS.admin.username, 'stranger@example.com'];

/**
 * Starts stand-ins for mail, Google, a SAML identity provider and DNS on loopback. `settings` go to
 * `readConfig`, `externals` goes over `realExternals`, and `notes` are lines to print.
 */
export async function startStandIns({ publicUrl, returnUrls = [] }) {
  const standIns = await Promise.all([
    startMailbox(),
    startOpenIdProvider(EMAILS),
    startSamlProvider(publicUrl, EMAILS),
    startTxtRecords(),
  ]);
  const [mailbox, openId, saml, dns] = standIns;

  return {
    settings: {
      PUBLIC_URL: publicUrl,
      SIGN_IN_RETURN_URLS: returnUrls.join(),
      OUTBOUND_ALLOW: LOOPBACK,
      ...mailbox.settings,
      ...openId.settings,
    },
    externals: { google: openId.google, resolveTxt: dns.resolveTxt },
    notes: [
      `Mailbox:          ${mailbox.url}`,
      `SAML metadata:    ${saml.metadataUrl}`,
      `DNS TXT records:  ${dns.url}`,
    ],
    stop: () => Promise.all(standIns.map(({ stop }) => stop())),
  };
}
