import {
  describeJoinCode,
  useJoinCodeForm,
  useJoinCodes,
  useWithdrawal,
} from '@scanstead/client/admin/joinCodes.js';
import { useUsers } from '@scanstead/client/admin/users.js';
import { joinCodeWords as words } from '@scanstead/client/admin/words/users.js';
import { useEffect, useState } from 'react';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { QrCode } from '../../components/admin/QrCode.js';
import { Button } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { Screen } from '../../components/Screen.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { useDevice, useTimeZone } from '../../contexts/PhoneContext.js';

export function JoinCodesScreen() {
  const users = useUsers().data;
  const { query, opened, open, openNew, close } = useJoinCodes();
  const [isMaking, setIsMaking] = useState(false);

  function onMade(joinCode) {
    setIsMaking(false);
    openNew(joinCode);
  }

  const make = (
    <Button icon="add" label={words.make} disabled={!users} onPress={() => setIsMaking(true)} />
  );
  return (
    <Screen title={words.title} footer={make}>
      <Loaded query={query}>
        {(joinCodes) => <JoinCodeList joinCodes={joinCodes} onOpen={open} />}
      </Loaded>
      {isMaking ? (
        <NewCodeSheet users={users} onMade={onMade} onClose={() => setIsMaking(false)} />
      ) : null}
      {opened ? <CodeSheet joinCode={opened} onClose={close} /> : null}
    </Screen>
  );
}

function JoinCodeList({ joinCodes, onOpen }) {
  const timeZone = useTimeZone();
  if (joinCodes.length === 0) {
    return <EmptyState icon="qr-code-outline" title={words.none} message={words.explanation} />;
  }
  return (
    <ListSection note={words.explanation}>
      {joinCodes.map((joinCode) => {
        const { title, facts } = describeJoinCode(joinCode, timeZone);
        return (
          <ListRow
            key={joinCode.id}
            icon="qr-code-outline"
            label={title}
            description={facts}
            onPress={() => onOpen(joinCode)}
          />
        );
      })}
    </ListSection>
  );
}

function NewCodeSheet({ users, onMade, onClose }) {
  const form = useJoinCodeForm(users, onMade);
  return <FormSheet title={words.make} form={form} submitLabel={words.show} onClose={onClose} />;
}

function CodeSheet({ joinCode, onClose }) {
  const { stayAwake } = useDevice();
  const timeZone = useTimeZone();
  const withdrawal = useWithdrawal(joinCode);
  const { title, facts } = describeJoinCode(joinCode, timeZone);
  // Nobody touches this phone while a crew files past it.
  useEffect(() => stayAwake(), [stayAwake]);

  return (
    <Sheet title={title} onClose={onClose}>
      {joinCode.code ? <QrCode text={joinCode.code} label={words.picture} /> : null}
      <Text kind="strong">{facts}</Text>
      <Text muted>{joinCode.code ? words.howTo : words.notShownAgain}</Text>
      <GuardedButton {...words.withdraw} change={withdrawal} />
    </Sheet>
  );
}
