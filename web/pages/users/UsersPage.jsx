import { Button, Group, Table, Text } from '@mantine/core';
import { useActiveServices } from '@scanstead/client/admin/services.js';
import {
  servicesText,
  useUserDeletion,
  useUserForm,
  useUsers,
} from '@scanstead/client/admin/users.js';
import { userWords as words } from '@scanstead/client/admin/words/users.js';
import { ROLE_LABELS } from '@scanstead/client/labels.js';
import { useState } from 'react';
import { IoAdd, IoBan, IoCheckmarkCircle } from 'react-icons/io5';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { DataTable } from '../../components/DataTable.jsx';
import { Fields } from '../../components/Fields.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { showNotice } from '../../components/notices.js';
import { Page } from '../../components/Page.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useSession } from '../../session/useSession.js';
import { TakeBackAddress } from '../account/TakeBackAddress.jsx';
import { JoinCodeSection } from './JoinCodeSection.jsx';
import { PhoneSection } from './PhoneSection.jsx';

export function UsersPage() {
  const users = useUsers();
  const services = useActiveServices();
  const [editing, setEditing] = useState(null);

  return (
    <Page
      title={words.title}
      description={words.summary}
      actions={
        <Button leftSection={<IoAdd size={18} />} onClick={() => setEditing({ user: null })}>
          {words.add}
        </Button>
      }
    >
      <Loaded query={users}>
        {(list) => (
          <DataTable label={words.title} headings={['User', 'Role', 'Services', 'Status']}>
            {list.map((user) => (
              <UserRow
                key={user.id}
                user={user}
                services={services.data}
                onOpen={() => setEditing({ user })}
              />
            ))}
          </DataTable>
        )}
      </Loaded>
      {users.data ? (
        <>
          <JoinCodeSection users={users.data} />
          <PhoneSection />
        </>
      ) : null}
      {editing ? <UserDialog user={editing.user} onClose={() => setEditing(null)} /> : null}
    </Page>
  );
}

function UserDialog({ user, onClose }) {
  const isSelf = useSession().user.id === user?.id;
  const finishWith = (notice) => {
    showNotice(notice);
    onClose();
  };
  const form = useUserForm(user, { isSelf, onSaved: () => finishWith(words.saved) });
  const deletion = useUserDeletion(user, () => finishWith(words.deleted));

  return (
    <>
      <FormDialog title={user ? words.edit : words.add} form={form} onClose={onClose}>
        <TakeBackAddress form={form} />
        <Fields control={form.control} fields={form.otherFields} />
        {user && !isSelf ? (
          <Group>
            <GuardedButton {...words.delete(user)} change={deletion} />
          </Group>
        ) : null}
      </FormDialog>
      <ConfirmDialog {...form.confirmation} />
    </>
  );
}

function UserRow({ user, services, onOpen }) {
  return (
    <OpeningRow onOpen={onOpen}>
      <Table.Td>
        <RowLink>{user.username}</RowLink>
        <Text size="xs" c="dimmed">
          {user.displayName}
        </Text>
      </Table.Td>
      <Table.Td>{ROLE_LABELS[user.role]}</Table.Td>
      <Table.Td>{services ? servicesText(user, services) : null}</Table.Td>
      <Table.Td>
        {user.status === 'active' ? (
          <Tag tone="good" icon={IoCheckmarkCircle} label="Active" />
        ) : (
          <Tag icon={IoBan} label={words.disabled} />
        )}
      </Table.Td>
    </OpeningRow>
  );
}
