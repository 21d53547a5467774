import { useServiceForm, useSetupForm } from '@scanstead/client/admin/serviceForms.js';
import { serviceWords as words } from '@scanstead/client/admin/words.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { useNavigate, useParams } from 'react-router';
import { AFTER_SAVE } from '../../components/DiscardGuard.jsx';
import { Fields } from '../../components/Fields.jsx';
import { showNotice } from '../../components/notices.js';
import { Page, Section } from '../../components/Page.jsx';
import { ColumnGuide } from '../databases/ColumnGuide.jsx';
import { ServiceEditor } from './ServiceEditor.jsx';
import { ServiceForm } from './ServiceForm.jsx';

export function NewServicePage() {
  const use = findUse(useParams());
  const navigate = useNavigate();

  function leadOn({ databaseId }) {
    showNotice(words.saved);
    return navigate(databaseId ? `/databases/${databaseId}` : '/services', {
      ...AFTER_SAVE,
      replace: true,
    });
  }

  return (
    <Page
      title={use?.title ?? 'New service'}
      description={use?.summary}
      back={{ to: '/services/new', label: words.create }}
    >
      {use ? <FromUse use={use} onCreated={leadOn} /> : <Blank onCreated={leadOn} />}
    </Page>
  );
}

function FromUse({ use, onCreated }) {
  const form = useSetupForm(use, onCreated);
  return (
    <ServiceForm form={form} submitLabel={words.submitNew}>
      <Section title="Settings">
        <Fields control={form.control} fields={form.fields} />
      </Section>
      <ColumnGuide columns={use.columns} note={words.nextStep} />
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
