import { useState } from 'react';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { signOut } from '../../state/session.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { ListRow } from '../ListRow.js';
import { useUnsentTags } from '../SyncStatus.js';

const words = strings.settings;

export function SignOutRow() {
  const phone = usePhone();
  const unsent = useUnsentTags().map(({ label }) => label);
  const [warning, setWarning] = useState(null);

  function press() {
    if (unsent.length > 0) setWarning(words.unsentStays(unsent.join(', ')));
    else signOut(phone);
  }

  return (
    <>
      <ListRow icon="log-out-outline" label={words.signOut} trailing={null} onPress={press} />
      <ConfirmDialog
        visible={warning !== null}
        {...words.unsentWarning}
        message={warning}
        onConfirm={() => signOut(phone)}
        onCancel={() => setWarning(null)}
      />
    </>
  );
}
