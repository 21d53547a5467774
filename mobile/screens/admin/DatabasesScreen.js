import { useDatabaseForm, useDatabases } from '@scanstead/client/admin/databases.js';
import { databaseWords as words } from '@scanstead/client/admin/words/databases.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormSheet } from '../../components/admin/FormSheet.js';
import { Button } from '../../components/Button.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { Screen } from '../../components/Screen.js';

const open = ({ id }) => router.navigate(`/manage/databases/${id}`);

export function DatabasesScreen() {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      title={words.title}
      footer={<Button icon="add" label={words.create} onPress={() => setIsCreating(true)} />}
    >
      <Loaded query={useDatabases()}>{(databases) => <Databases databases={databases} />}</Loaded>
      {isCreating ? <NewDatabaseSheet onClose={() => setIsCreating(false)} /> : null}
    </Screen>
  );
}

function Databases({ databases }) {
  if (databases.length === 0) return <EmptyState icon="server-outline" {...words.empty} />;
  return (
    <ListSection>
      {databases.map((database) => (
        <ListRow
          key={database.id}
          icon="server-outline"
          label={database.name}
          description={words.count(database.rowCount)}
          onPress={() => open(database)}
        />
      ))}
    </ListSection>
  );
}

function NewDatabaseSheet({ onClose }) {
  const form = useDatabaseForm(null, (database) => {
    onClose();
    open(database);
  });
  return <FormSheet title={words.create} form={form} onClose={onClose} />;
}
