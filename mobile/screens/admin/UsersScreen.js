import { useActiveServices } from '@scanstead/client/admin/services.js';
import { servicesText, useUserForm, useUsers } from '@scanstead/client/admin/users.js';
import { userWords as words } from '@scanstead/client/admin/words.js';
import { ROLE_LABELS } from '@scanstead/client/labels.js';
import { useState } from 'react';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { Button } from '../../components/Button.js';
import { Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';

export function UsersScreen() {
  const services = useActiveServices().data;
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title={words.title}
      footer={<Button icon="add" label={words.add} onPress={() => setEditing({})} />}
    >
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
  const form = useUserForm(user, () => {
    showNotice(words.saved);
    onClose();
  });
  return <FormSheet title={user ? words.edit : words.add} form={form} onClose={onClose} />;
}
