import { useDatabase, useDatabaseGuide } from '@scanstead/client/admin/databases.js';
import { useValueDeletion, useValueForm } from '@scanstead/client/admin/rows.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { importWords } from '@scanstead/client/admin/words/imports.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnGuide } from '../../components/admin/ColumnGuide.js';
import { DatabaseMenu } from '../../components/admin/DatabaseMenu.js';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { ValueList } from '../../components/admin/ValueList.js';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const footer = (
    <View style={styles.buttons}>
      <Button
        kind="secondary"
        label={importWords.title}
        style={styles.button}
        onPress={() => router.navigate(`/manage/databases/${id}/import`)}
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
          icon="ellipsis-horizontal"
          label={words.menu}
          onPress={() => setIsMenuOpen(true)}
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
      {isMenuOpen ? (
        <DatabaseMenu database={database} onClose={() => setIsMenuOpen(false)} />
      ) : null}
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
        onPress={() => router.navigate(`/scan/${service.id}`)}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.gap },
  button: { flex: 1 },
});
