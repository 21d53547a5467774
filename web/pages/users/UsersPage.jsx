import { Button, Table, Text } from '@mantine/core';
import { useActiveServices } from '@scanstead/client/admin/services.js';
import { servicesText, useUserForm, useUsers } from '@scanstead/client/admin/users.js';
import { userWords as words } from '@scanstead/client/admin/words.js';
import { ROLE_LABELS } from '@scanstead/client/labels.js';
import { useState } from 'react';
import { IoAdd, IoBan, IoCheckmarkCircle } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { showNotice } from '../../components/notices.js';
import { Page } from '../../components/Page.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';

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
      {editing ? <UserDialog user={editing.user} onClose={() => setEditing(null)} /> : null}
    </Page>
  );
}

function UserDialog({ user, onClose }) {
  const form = useUserForm(user, () => {
    showNotice(words.saved);
    onClose();
  });
  return <FormDialog title={user ? words.edit : words.add} form={form} onClose={onClose} />;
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
