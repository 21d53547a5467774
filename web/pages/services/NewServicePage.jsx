import { useServiceForm, useSetupForm } from '@scanstead/client/admin/serviceForms.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useNavigate, useParams } from 'react-router';
import { AFTER_SAVE } from '../../components/DiscardGuard.jsx';
import { Fields } from '../../components/Fields.jsx';
import { showNotice } from '../../components/notices.js';
import { Page, Section } from '../../components/Page.jsx';
import { ColumnGuide } from '../databases/ColumnGuide.jsx';
import { ServiceEditor } from './ServiceEditor.jsx';
import { ServiceForm } from './ServiceForm.jsx';

export function NewServicePage() {
  const useCase = findUseCase(useParams());
  const navigate = useNavigate();

  function openNextStep({ databaseId }) {
    showNotice(words.saved);
    return navigate(databaseId ? `/databases/${databaseId}` : '/services', {
      ...AFTER_SAVE,
      replace: true,
    });
  }

  return (
    <Page
      title={useCase?.title ?? 'New service'}
      description={useCase?.summary}
      back={{ to: '/services/new', label: words.create }}
    >
      {useCase ? (
        <FromUseCase useCase={useCase} onCreated={openNextStep} />
      ) : (
        <Blank onCreated={openNextStep} />
      )}
    </Page>
  );
}

function FromUseCase({ useCase, onCreated }) {
  const form = useSetupForm(useCase, onCreated);
  return (
    <ServiceForm form={form} submitLabel={words.submitNew}>
      <Section title="Settings">
        <Fields control={form.control} fields={form.fields} />
      </Section>
      <ColumnGuide columns={useCase.columns} note={words.nextStep} />
    </ServiceForm>
  );
}

function Blank({ onCreated }) {
  const form = useServiceForm(null, onCreated);
  return (
    <ServiceForm form={form} submitLabel={words.submitNew}>
      <ServiceEditor form={form} />
    </ServiceForm>
  );
}
