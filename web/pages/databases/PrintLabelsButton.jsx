import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { hasValuesToPrint, usePrintForm } from '@scanstead/client/admin/printLabels.js';
import { labelWords as words } from '@scanstead/client/admin/words/labels.js';
import { IoPrintOutline } from 'react-icons/io5';
import { FormDialog } from '../../components/FormDialog.jsx';
import { printDocument } from '../../components/printDocument.js';

/** `valueSearch` is what `useValueSearch` returns. */
export function PrintLabelsButton({ databaseId, valueSearch }) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button
        variant="default"
        leftSection={<IoPrintOutline aria-hidden />}
        disabled={!hasValuesToPrint(valueSearch)}
        onClick={open}
      >
        {words.print}
      </Button>
      {isOpen ? (
        <PrintDialog databaseId={databaseId} valueSearch={valueSearch} onClose={close} />
      ) : null}
    </>
  );
}

function PrintDialog({ databaseId, valueSearch, onClose }) {
  const form = usePrintForm(databaseId, valueSearch, printDocument);
  return (
    <FormDialog title={words.print} form={form} submitLabel={form.submitLabel} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {form.advice}
      </Text>
    </FormDialog>
  );
}
