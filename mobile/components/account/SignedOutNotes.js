import { useKnown, useStatus } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { WaitingScans } from '../settings/WaitingScans.js';

const words = strings.settings;

/** Why the server ended the last session, and whose scans are still to be sent. */
export function SignedOutNotes() {
  const sessionEnded = useStatus((status) => status.sessionEnded);
  const organisation = useKnown((known) => known.organisation);
  const reason = organisation?.isDeleted
    ? words.organisationDeleted(organisation.name)
    : sessionEnded && words.sessionEnded;
  return (
    <>
      <Banner tone="warning" message={reason} />
      <WaitingScans />
    </>
  );
}
