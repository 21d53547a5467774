import {
  useDatabase,
  useDatabaseDeletion,
  useDatabaseForm,
  useDatabaseGuide,
} from '@scanstead/client/admin/databases.js';
import { useValueDeletion, useValueForm } from '@scanstead/client/admin/values.js';
import { importWords, databaseWords as words } from '@scanstead/client/admin/words.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnGuide } from '../../components/admin/ColumnGuide.js';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { ValueList } from '../../components/admin/ValueList.js';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { goBack, Screen } from '../../components/Screen.js';
import { spacing } from '../../constants/metrics.js';
import { useAccount } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

export function DatabaseScreen() {
  const query = useDatabase(useLocalSearchParams().id);
  if (query.data) return <Editor database={query.data} />;
  return (
    <Screen title={strings.admin.database}>
      <Loaded query={query} />
    </Screen>
  );
}

function Editor({ database }) {
  const { id, name, rowCount } = database;
  const { columns } = useDatabaseGuide(id);
  const [editing, setEditing] = useState(null);
  const [isRenaming, setIsRenaming] = useState(false);

  const footer = (
    <View style={styles.buttons}>
      <Button
        kind="secondary"
        label={importWords.title}
        style={styles.button}
        onPress={() => router.push(`/manage/databases/${id}/import`)}
      />
      <Button label={words.addValue} style={styles.button} onPress={() => setEditing({})} />
    </View>
  );
  return (
    <Screen
      title={name}
      footer={footer}
      action={
        <IconButton
          icon="create-outline"
          label={strings.admin.databaseSettings}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      {rowCount > 0 ? (
        <>
          <StartScanning databaseId={id} />
          <ValueList databaseId={id} onOpen={(row) => setEditing({ row })} />
        </>
      ) : (
        <>
          <StartScanning databaseId={id} isEmpty />
          <EmptyState icon="list-outline" {...words.noValues} />
          <ColumnGuide columns={columns} />
        </>
      )}
      {editing ? (
        <ValueSheet database={database} row={editing.row} onClose={() => setEditing(null)} />
      ) : null}
      {isRenaming ? <RenameSheet database={database} onClose={() => setIsRenaming(false)} /> : null}
    </Screen>
  );
}

function StartScanning({ databaseId, isEmpty }) {
  const service = useAccount(({ services }) =>
    services?.find((one) => one.databaseId === databaseId),
  );
  if (!service || (isEmpty && service.validation !== 'record')) return null;
  const label = strings.admin.startScanning;
  return (
    <ListSection>
      <ListRow
        icon="scan-outline"
        label={label}
        aria-label={label}
        description={service.name}
        onPress={() => router.push(`/scan/${service.id}`)}
      />
    </ListSection>
  );
}

function ValueSheet({ database, row, onClose }) {
  const deletion = useValueDeletion(database, row, onClose);
  const form = useValueForm(database, row, () => {
    showNotice(words.valueSaved);
    onClose();
  });
  return (
    <FormSheet title={row ? words.editValue : words.addValue} form={form} onClose={onClose}>
      {row ? <GuardedButton {...words.deleteValue} change={deletion} /> : null}
    </FormSheet>
  );
}

function RenameSheet({ database, onClose }) {
  const deletion = useDatabaseDeletion(database, goBack);
  return (
    <FormSheet title={words.rename} form={useDatabaseForm(database, onClose)} onClose={onClose}>
      <GuardedButton {...words.deleteDatabase} change={deletion} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.gap },
  button: { flex: 1 },
});
