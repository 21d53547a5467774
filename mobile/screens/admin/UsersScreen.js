import { useActiveServices } from '@scanstead/client/admin/services.js';
import {
  servicesText,
  useUserDeletion,
  useUserForm,
  useUsers,
} from '@scanstead/client/admin/users.js';
import {
  joinCodeWords,
  phoneWords,
  userWords as words,
} from '@scanstead/client/admin/words/users.js';
import { ROLE_LABELS } from '@scanstead/client/labels.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { TakeBackAddress } from '../../components/account/TakeBackAddress.js';
import { Fields } from '../../components/admin/Fields.js';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { useAccount } from '../../contexts/PhoneContext.js';

export function UsersScreen() {
  const services = useActiveServices().data;
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title={words.title}
      footer={<Button icon="add" label={words.add} onPress={() => setEditing({})} />}
    >
      <ListSection>
        <ListRow
          icon="qr-code-outline"
          label={joinCodeWords.title}
          description={joinCodeWords.summary}
          onPress={() => router.navigate('/manage/join-codes')}
        />
        <ListRow
          icon="phone-portrait-outline"
          label={phoneWords.title}
          description={phoneWords.summary}
          onPress={() => router.navigate('/manage/phones')}
        />
      </ListSection>
      <Loaded query={useUsers()}>
        {(users) => (
          <ListSection>
            {users.map((user) => (
              <UserRow
                key={user.id}
                user={user}
                services={services}
                onPress={() => setEditing({ user })}
              />
            ))}
          </ListSection>
        )}
      </Loaded>
      {editing ? <UserSheet user={editing.user} onClose={() => setEditing(null)} /> : null}
    </Screen>
  );
}

function UserRow({ user, services, onPress }) {
  const isDisabled = user.status === 'disabled';
  const facts = [user.displayName, ROLE_LABELS[user.role], servicesText(user, services)];
  return (
    <ListRow
      icon="person-outline"
      tone={isDisabled ? 'neutral' : 'accent'}
      label={user.username}
      description={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      {isDisabled ? <Tag icon="ban" label={words.disabled} /> : null}
    </ListRow>
  );
}

function UserSheet({ user, onClose }) {
  const isSelf = useAccount((account) => account.user?.id === user?.id);
  const finishWith = (notice) => {
    showNotice(notice);
    onClose();
  };
  const form = useUserForm(user, { isSelf, onSaved: () => finishWith(words.saved) });
  const deletion = useUserDeletion(user, () => finishWith(words.deleted));

  return (
    <>
      <FormSheet title={user ? words.edit : words.add} form={form} onClose={onClose}>
        <TakeBackAddress form={form} />
        <Fields control={form.control} fields={form.otherFields} />
        {user && !isSelf ? <GuardedButton {...words.delete(user)} change={deletion} /> : null}
      </FormSheet>
      <ConfirmDialog {...form.confirmation} />
    </>
  );
}
