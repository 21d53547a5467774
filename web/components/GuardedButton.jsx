import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** Runs the mutation `change`, which cannot be undone, after asking. */
export function GuardedButton({ label, title, message, change }) {
  const [isAsking, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="light" color="bad" onClick={open}>
        {label}
      </Button>
      <ConfirmDialog
        visible={isAsking}
        title={title}
        message={message}
        confirmLabel={`Yes, ${label.toLowerCase()}`}
        busy={change.isPending}
        failure={change.error?.message}
        onConfirm={() => change.mutate(null, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
