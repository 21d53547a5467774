import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  downloadOf,
  useDatabase,
  useDatabaseDeletion,
  useDatabaseForm,
  useDatabaseGuide,
} from '@scanstead/client/admin/databases.js';
import {
  useAllValuesDeletion,
  useValueDeletion,
  useValueForm,
} from '@scanstead/client/admin/rows.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { importWords } from '@scanstead/client/admin/words/imports.js';
import { useState } from 'react';
import { IoAdd, IoCloudUploadOutline, IoListOutline } from 'react-icons/io5';
import { useNavigate, useParams } from 'react-router';
import { DownloadButton } from '../../components/DownloadButton.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { showNotice } from '../../components/notices.js';
import { Page } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { EraseButton } from '../scans/EraseButton.jsx';
import { ColumnGuide } from './ColumnGuide.jsx';
import { ColumnsMenu } from './ColumnsMenu.jsx';
import { ImportDialog } from './ImportDialog.jsx';
import { NumberedCodesButton } from './NumberedCodesButton.jsx';
import { ValueTable } from './ValueTable.jsx';

export function DatabasePage() {
  const query = useDatabase(useParams().id);
  return (
    <Loaded query={query}>{(database) => <Editor key={database.id} database={database} />}</Loaded>
  );
}

function Editor({ database }) {
  const { id, name, rowCount } = database;
  const { columns } = useDatabaseGuide(id);
  const [editing, setEditing] = useState(null);
  const [isRenaming, renaming] = useDisclosure();
  const [isImporting, importing] = useDisclosure();

  const actions = (
    <>
      <Button variant="default" onClick={renaming.open}>
        {words.renameOrDelete}
      </Button>
      <NumberedCodesButton databaseId={id} />
      <Button variant="default" leftSection={<IoAdd size={18} />} onClick={() => setEditing({})}>
        {words.addValue}
      </Button>
      <Button leftSection={<IoCloudUploadOutline size={18} />} onClick={importing.open}>
        {importWords.title}
      </Button>
    </>
  );
  return (
    <Page
      title={name}
      description={words.count(rowCount)}
      back={{ to: '/databases', label: words.title }}
      actions={actions}
    >
      {rowCount > 0 ? (
        <ValueTable database={database} onOpen={(row) => setEditing({ row })}>
          <ColumnsMenu database={database} />
          <DownloadButton requestFor={(format) => downloadOf(database, format)} />
        </ValueTable>
      ) : (
        <>
          <EmptyState icon={IoListOutline} {...words.noValues} />
          <ColumnGuide columns={columns} />
        </>
      )}
      {editing ? (
        <ValueDialog database={database} row={editing.row} onClose={() => setEditing(null)} />
      ) : null}
      {isRenaming ? <RenameDialog database={database} onClose={renaming.close} /> : null}
      {isImporting ? (
        <ImportDialog databaseId={id} columns={columns} onClose={importing.close} />
      ) : null}
    </Page>
  );
}

function ValueDialog({ database, row, onClose }) {
  const deletion = useValueDeletion(database, row, onClose);
  const form = useValueForm(database, row, () => {
    showNotice(words.valueSaved);
    onClose();
  });
  return (
    <FormDialog title={row ? words.editValue : words.addValue} form={form} onClose={onClose}>
      {row ? <GuardedButton {...words.deleteValue} change={deletion} /> : null}
      {row ? <EraseButton value={row.value} onErased={onClose} /> : null}
    </FormDialog>
  );
}

function RenameDialog({ database, onClose }) {
  const navigate = useNavigate();
  const emptying = useAllValuesDeletion(database, onClose);
  const deletion = useDatabaseDeletion(database, () => navigate('/databases'));
  return (
    <FormDialog title={words.rename} form={useDatabaseForm(database, onClose)} onClose={onClose}>
      {database.rowCount > 0 ? (
        <GuardedButton {...words.deleteAllValues} change={emptying} />
      ) : null}
      <GuardedButton {...words.deleteDatabase} change={deletion} />
    </FormDialog>
  );
}
