import { useState } from 'react';
import { usePhone, useStatus } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { signOut } from '../../state/session.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { ListRow } from '../ListRow.js';
import { useUnsentTags } from '../SyncStatus.js';

const words = strings.settings;

export function SignOutRow() {
  const phone = usePhone();
  const unsent = useUnsentTags().map(({ label }) => label);
  const isOffline = useStatus(({ connected, reachable }) => !connected || !reachable);
  const [warning, setWarning] = useState(null);

  function press() {
    if (unsent.length > 0 || isOffline) setWarning(warningFor(unsent, isOffline));
    else signOut(phone);
  }

  return (
    <>
      <ListRow icon="log-out-outline" label={words.signOut} trailing={null} onPress={press} />
      <ConfirmDialog
        visible={warning !== null}
        {...words.signOutChoices}
        {...warning}
        onConfirm={() => signOut(phone)}
        onCancel={() => setWarning(null)}
      />
    </>
  );
}

function warningFor(unsent, isOffline) {
  if (unsent.length === 0) {
    return { title: words.signOutOffline, message: words.signInNeedsConnection };
  }
  const paragraphs = [words.unsentStays(unsent.join(', '))];
  if (isOffline) paragraphs.push(words.signInNeedsConnection);
  return { title: words.signOutWithUnsent, message: paragraphs.join('\n\n') };
}
