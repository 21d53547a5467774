import { useColumnForm, useColumnRemoval } from '@scanstead/client/admin/databaseColumns.js';
import {
  downloadOf,
  useDatabaseDeletion,
  useDatabaseForm,
} from '@scanstead/client/admin/databases.js';
import { useAllValuesDeletion } from '@scanstead/client/admin/rows.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { labelWords } from '@scanstead/client/admin/words/labels.js';
import { columnLabel } from '@scanstead/client/columnLabel.js';
import { useState } from 'react';
import { useShareDownload } from '../../hooks/admin/useShareDownload.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { goBack } from '../Screen.js';
import { Sheet } from '../Sheet.js';
import { FormSheet } from './FormSheet.js';
import { GuardedButton } from './GuardedButton.js';
import { NumberedCodesSheet } from './NumberedCodesSheet.js';

/** A sheet of what can be done to a whole database. Each form takes its place until it is closed. */
export function DatabaseMenu({ database, onClose }) {
  const [form, setForm] = useState(null);
  const sharing = useShareDownload();
  const backToMenu = () => setForm(null);

  if (form?.column) {
    return <ColumnSheet database={database} name={form.column} onClose={backToMenu} />;
  }
  if (form?.addsCodes) return <NumberedCodesSheet databaseId={database.id} onClose={onClose} />;
  if (form) return <RenameSheet database={database} onClose={onClose} />;
  return (
    <Sheet title={database.name} onClose={onClose}>
      <Banner message={sharing.error?.message} />
      <Button
        kind="secondary"
        icon="share-outline"
        label={words.share}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(downloadOf(database, 'csv'))}
      />
      <ListSection>
        <ListRow
          icon="pricetags-outline"
          label={labelWords.addNumbered}
          onPress={() => setForm({ addsCodes: true })}
        />
        <ListRow icon="create-outline" label={words.renameOrDelete} onPress={() => setForm({})} />
      </ListSection>
      {database.columnNames.length > 0 ? (
        <ListSection title={words.columnsHint}>
          {database.columnNames.map((column) => (
            <ListRow key={column} label={columnLabel(column)} onPress={() => setForm({ column })} />
          ))}
        </ListSection>
      ) : null}
    </Sheet>
  );
}

function RenameSheet({ database, onClose }) {
  const emptying = useAllValuesDeletion(database, onClose);
  const deletion = useDatabaseDeletion(database, goBack);
  return (
    <FormSheet title={words.rename} form={useDatabaseForm(database, onClose)} onClose={onClose}>
      {database.rowCount > 0 ? (
        <GuardedButton {...words.deleteAllValues} change={emptying} />
      ) : null}
      <GuardedButton {...words.deleteDatabase} change={deletion} />
    </FormSheet>
  );
}

function ColumnSheet({ database, name, onClose }) {
  const removal = useColumnRemoval(database, name, onClose);
  return (
    <FormSheet
      title={words.editColumn}
      form={useColumnForm(database, name, onClose)}
      onClose={onClose}
    >
      <GuardedButton {...words.removeColumn} change={removal} />
    </FormSheet>
  );
}
