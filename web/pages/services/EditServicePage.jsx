import { Button } from '@mantine/core';
import { useServiceForm } from '@scanstead/client/admin/serviceForms.js';
import { serviceKind, useArchiving, useService } from '@scanstead/client/admin/services.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { Link, useNavigate, useParams } from 'react-router';
import { Banner } from '../../components/Banner.jsx';
import { AFTER_SAVE } from '../../components/DiscardGuard.jsx';
import { showFailure, showNotice } from '../../components/notices.js';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { ServiceEditor } from './ServiceEditor.jsx';
import { ServiceForm } from './ServiceForm.jsx';

export function EditServicePage() {
  const query = useService(useParams().id);
  return (
    <Loaded query={query}>{(service) => <Editor key={service.id} service={service} />}</Loaded>
  );
}

function Editor({ service }) {
  const { id, name, archived, databaseId } = service;
  const navigate = useNavigate();
  const archiving = useArchiving(service);
  const form = useServiceForm(service, () => {
    showNotice(words.saved);
    return navigate('/services', AFTER_SAVE);
  });

  const actions = (
    <>
      {databaseId ? (
        <Button variant="default" component={Link} to={`/databases/${databaseId}`}>
          {words.database}
        </Button>
      ) : null}
      <Button variant="default" component={Link} to={`/reports/${id}`}>
        {words.report}
      </Button>
      <Button
        variant="default"
        loading={archiving.isPending}
        onClick={archived ? form.restore : () => archiving.mutate(null, { onError: showFailure })}
      >
        {archived ? words.restore : words.archive}
      </Button>
    </>
  );
  return (
    <Page
      title={name}
      description={serviceKind(service)}
      back={{ to: '/services', label: words.title }}
      actions={actions}
    >
      <Banner tone="neutral" message={archived && words.archivedNote(service)} />
      <ServiceForm form={form} submitLabel="Save">
        <ServiceEditor form={form} />
      </ServiceForm>
    </Page>
  );
}
