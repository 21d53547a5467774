import { useDeletionForm, useDeletionOutcome } from '@scanstead/client/account/deletion.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { IconTile } from '../../components/Icon.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { AS_TYPED, FormTextField } from '../../components/TextField.js';
import { useAccount, usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { deleteAccount } from '../../sync/deleteAccount.js';

const words = strings.account.deletion;

export function AccountDeletionScreen() {
  const query = useDeletionOutcome();
  return (
    <Screen title={words.title}>
      {query.error?.code === 'joined_with_code' ? (
        <EmptyState
          icon="people-outline"
          title={strings.account.sharedAccount}
          message={query.error.message}
        />
      ) : (
        <Loaded query={query}>{(outcome) => <Deletion {...outcome} />}</Loaded>
      )}
    </Screen>
  );
}

function Deletion({ deletesOrganisation }) {
  const phone = usePhone();
  const username = useAccount(({ user }) => user?.username);
  const organisationName = useAccount(({ organisation }) => organisation?.name);
  const [isAsking, setIsAsking] = useState(false);
  const form = useDeletionForm(deletesOrganisation, async (confirmation) => {
    await deleteAccount(phone, confirmation);
    showNotice(words.done);
  });
  const { warning, button } = deletesOrganisation ? words.organisation : words.user;

  function confirm() {
    setIsAsking(false);
    form.submit();
  }

  return (
    <>
      <Card>
        <IconTile name="trash-outline" tone="bad" />
        <Text kind="title">{username}</Text>
        <Text muted>{warning(organisationName)}</Text>
      </Card>
      {deletesOrganisation ? (
        <FormTextField
          control={form.control}
          name="organisationName"
          label={words.typeName}
          {...AS_TYPED}
        />
      ) : null}
      <Banner message={form.failure} />
      <Button
        kind="danger"
        label={button}
        busy={form.isSubmitting}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        {...strings.account.confirmDeletion}
        onConfirm={confirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
