import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useDeletionForm, useDeletionOutcome } from '@scanstead/client/account/deletion.js';
import { requestDeletion } from '@scanstead/client/account/requestDeletion.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useApi } from '@scanstead/client/ApiContext.js';
import { Banner } from '../../components/Banner.jsx';
import { FormField } from '../../components/Form.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { showNotice } from '../../components/notices.js';
import { Section } from '../../components/Page.jsx';
import { useSession } from '../../session/useSession.js';

const words = accountWords.deletion;

export function DeletionSection() {
  const { user } = useSession();
  const { data: outcome, error } = useDeletionOutcome();
  const [isOpen, dialog] = useDisclosure();
  const button = (
    <Button variant="light" color="bad" disabled={!outcome} onClick={dialog.open}>
      {words.title}
    </Button>
  );
  return (
    <Section title="Your account" description={user.username} actions={button}>
      <Banner message={error?.message} />
      {isOpen ? <DeletionDialog {...outcome} onClose={dialog.close} /> : null}
    </Section>
  );
}

function DeletionDialog({ deletesOrganisation, onClose }) {
  const api = useApi();
  const { organisation, endSession } = useSession();
  const form = useDeletionForm(deletesOrganisation, async (confirmation) => {
    await requestDeletion(api, confirmation);
    endSession();
    showNotice(words.done);
  });
  const { warning, button } = deletesOrganisation ? words.organisation : words.user;

  return (
    <FormDialog title={words.title} form={form} submitLabel={button} tone="bad" onClose={onClose}>
      <Text size="sm">{warning(organisation.name)}</Text>
      {deletesOrganisation ? (
        <FormField
          control={form.control}
          name="organisationName"
          label={words.typeName}
          autoComplete="off"
        />
      ) : null}
    </FormDialog>
  );
}
