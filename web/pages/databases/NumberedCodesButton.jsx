import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNumberedCodesForm } from '@scanstead/client/admin/numberedCodes.js';
import { labelWords as words } from '@scanstead/client/admin/words/labels.js';
import { FormDialog } from '../../components/FormDialog.jsx';
import { showNotice } from '../../components/notices.js';

export function NumberedCodesButton({ databaseId }) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" onClick={open}>
        {words.addNumbered}
      </Button>
      {isOpen ? <NumberedCodesDialog databaseId={databaseId} onClose={close} /> : null}
    </>
  );
}

function NumberedCodesDialog({ databaseId, onClose }) {
  const form = useNumberedCodesForm(databaseId, (reply) => {
    showNotice(words.added(reply));
    onClose();
  });
  return (
    <FormDialog
      title={words.addNumbered}
      form={form}
      submitLabel={words.addCodes}
      onClose={onClose}
    >
      <Text size="sm" fw={600} mih="1lh" className="wrapping" aria-live="polite">
        {form.preview}
      </Text>
    </FormDialog>
  );
}
