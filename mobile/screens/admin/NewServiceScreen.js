import { useServiceForm, useSetupForm } from '@scanstead/client/admin/serviceForms.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { router, useLocalSearchParams } from 'expo-router';
import { ColumnGuide } from '../../components/admin/ColumnGuide.js';
import { Fields } from '../../components/admin/Fields.js';
import { FormScreen } from '../../components/admin/FormScreen.js';
import { ServiceEditor } from '../../components/admin/ServiceEditor.js';
import { showNotice } from '../../components/Notices.js';
import { Text } from '../../components/Text.js';
import { strings } from '../../locales/index.js';

export function NewServiceScreen() {
  const useCase = findUseCase(useLocalSearchParams());
  return useCase ? <FromUseCase useCase={useCase} /> : <Blank />;
}

/** The next step takes the place of both this screen and the gallery. */
function openNextStep({ databaseId }) {
  showNotice(words.saved);
  router.dismissTo('/manage/services/new');
  if (databaseId) router.replace(`/manage/databases/${databaseId}`);
  else router.dismissTo('/');
}

function FromUseCase({ useCase }) {
  const form = useSetupForm(useCase, openNextStep);
  return (
    <FormScreen title={useCase.title} form={form} submitLabel={words.submitNew}>
      <Text muted>{useCase.summary}</Text>
      <Fields control={form.control} fields={form.fields} />
      <ColumnGuide columns={useCase.columns} note={words.nextStep} />
    </FormScreen>
  );
}

function Blank() {
  const form = useServiceForm(null, openNextStep);
  return (
    <FormScreen title={strings.admin.newService} form={form} submitLabel={words.submitNew}>
      <ServiceEditor form={form} />
    </FormScreen>
  );
}
