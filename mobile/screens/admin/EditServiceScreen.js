import { useServiceForm } from '@scanstead/client/admin/serviceForms.js';
import { useArchiving, useService } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { router, useLocalSearchParams } from 'expo-router';
import { FormScreen } from '../../components/admin/FormScreen.js';
import { ServiceEditor } from '../../components/admin/ServiceEditor.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Loaded } from '../../components/EmptyState.js';
import { showNotice } from '../../components/Notices.js';
import { goBack, Screen } from '../../components/Screen.js';
import { strings } from '../../locales/index.js';

export function EditServiceScreen() {
  const query = useService(useLocalSearchParams().id);
  if (query.data) return <Editor service={query.data} />;
  return (
    <Screen title={strings.admin.editService}>
      <Loaded query={query} />
    </Screen>
  );
}

function Editor({ service }) {
  const { archived, databaseId } = service;
  const archiving = useArchiving(service);
  const form = useServiceForm(service, () => {
    showNotice(words.saved);
    goBack();
  });

  return (
    <FormScreen title={strings.admin.editService} form={form}>
      <Banner tone="neutral" message={archived && words.archivedNote(service)} />
      <ServiceEditor form={form} />
      {databaseId ? (
        <Button
          kind="secondary"
          icon="server-outline"
          label={words.database}
          onPress={() => router.navigate(`/manage/databases/${databaseId}`)}
        />
      ) : null}
      <Banner message={archiving.error?.message} />
      <Button
        kind="secondary"
        icon="archive-outline"
        label={archived ? words.restore : words.archive}
        busy={archiving.isPending}
        onPress={archived ? form.restore : archiving.mutate}
      />
    </FormScreen>
  );
}
