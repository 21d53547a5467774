import { Button, Table } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  useDatabaseForm,
  useDatabaseGuide,
  useDatabases,
} from '@scanstead/client/admin/databases.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { IoAdd, IoServerOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { DataTable } from '../../components/DataTable.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { Page } from '../../components/Page.jsx';
import { OpeningRow, RowLink } from '../../components/RowLink.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';

export function DatabasesPage() {
  const navigate = useNavigate();
  const [isCreating, creating] = useDisclosure();
  const open = ({ id }) => navigate(`/databases/${id}`);

  function list(databases) {
    if (databases.length === 0) return <EmptyState icon={IoServerOutline} {...words.empty} />;
    return (
      <DataTable label={words.title} headings={['Database', 'Values', 'Used by']} minWidth={480}>
        {databases.map((database) => (
          <DatabaseRow key={database.id} database={database} onOpen={() => open(database)} />
        ))}
      </DataTable>
    );
  }

  return (
    <Page
      title={words.title}
      description={words.summary}
      actions={
        <Button leftSection={<IoAdd size={18} />} onClick={creating.open}>
          {words.create}
        </Button>
      }
    >
      <Loaded query={useDatabases()}>{list}</Loaded>
      {isCreating ? <NewDatabaseDialog onCreated={open} onClose={creating.close} /> : null}
    </Page>
  );
}

function DatabaseRow({ database, onOpen }) {
  const { services } = useDatabaseGuide(database.id);
  return (
    <OpeningRow onOpen={onOpen}>
      <Table.Td>
        <RowLink>{database.name}</RowLink>
      </Table.Td>
      <Table.Td>{formatCount(database.rowCount)}</Table.Td>
      <Table.Td>{services.map(({ name }) => name).join(', ')}</Table.Td>
    </OpeningRow>
  );
}

function NewDatabaseDialog({ onCreated, onClose }) {
  return (
    <FormDialog title={words.create} form={useDatabaseForm(null, onCreated)} onClose={onClose} />
  );
}
