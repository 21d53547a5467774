import {
  describePhone,
  usePhoneSignOut,
  useSignedInPhones,
} from '@scanstead/client/admin/signedInPhones.js';
import { phoneWords as words } from '@scanstead/client/admin/words/users.js';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Loaded } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showFailure } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { usePreferences, useTimeZone } from '../../contexts/PhoneContext.js';

export function SignedInPhonesScreen() {
  return (
    <Screen title={words.title}>
      <Loaded query={useSignedInPhones()}>
        {(phones) => (
          <ListSection title={words.summary}>
            {phones.map((phone) => (
              <PhoneRow key={phone.id} phone={phone} />
            ))}
          </ListSection>
        )}
      </Loaded>
    </Screen>
  );
}

function PhoneRow({ phone }) {
  const timeZone = useTimeZone();
  const isThisPhone = usePreferences(({ deviceId }) => deviceId === phone.deviceId);
  const signOut = usePhoneSignOut(phone);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const description = describePhone(phone, timeZone);

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        label={description.title}
        description={description.facts}
        trailing={<Icon name="log-out-outline" tone="bad" />}
        onPress={() => setIsAsking(true)}
      >
        {isThisPhone ? <Tag label={words.thisPhone} /> : null}
      </ListRow>
      <ConfirmDialog
        visible={isAsking}
        {...words.signOut(description)}
        confirmLabel={words.confirmSignOut}
        busy={signOut.isPending}
        onConfirm={() => signOut.mutate(null, { onError: showFailure, onSettled: close })}
        onCancel={close}
      />
    </>
  );
}
