import { Button, Menu } from '@mantine/core';
import { useColumnForm, useColumnRemoval } from '@scanstead/client/admin/databaseColumns.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { columnLabel } from '@scanstead/client/columnLabel.js';
import { useState } from 'react';
import { IoChevronDown } from 'react-icons/io5';
import { FormDialog } from '../../components/FormDialog.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';

/** Lists a database's further columns, to rename or remove one. */
export function ColumnsMenu({ database }) {
  const [editedName, setEditedName] = useState(null);
  const hasColumns = database.columnNames.length > 0;
  return (
    <>
      <Menu position="bottom-start">
        <Menu.Target>
          <Button
            variant="default"
            rightSection={<IoChevronDown aria-hidden />}
            disabled={!hasColumns}
          >
            {words.columns}
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={400} maw={360} style={{ overflowY: 'auto' }}>
          <Menu.Label>{words.columnsHint}</Menu.Label>
          {database.columnNames.map((name) => (
            <Menu.Item key={name} onClick={() => setEditedName(name)}>
              {columnLabel(name)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {editedName ? (
        <ColumnDialog database={database} name={editedName} onClose={() => setEditedName(null)} />
      ) : null}
    </>
  );
}

function ColumnDialog({ database, name, onClose }) {
  const removal = useColumnRemoval(database, name, onClose);
  return (
    <FormDialog
      title={words.editColumn}
      form={useColumnForm(database, name, onClose)}
      onClose={onClose}
    >
      <GuardedButton {...words.removeColumn} change={removal} />
    </FormDialog>
  );
}
