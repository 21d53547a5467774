import { useState } from 'react';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../ConfirmDialog.js';

/** Runs the mutation `change`, which cannot be undone, after asking. */
export function GuardedButton({ label, title, message, change }) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <>
      <Banner message={change.error?.message} />
      <Button kind="danger" label={label} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={title}
        message={message}
        confirmLabel={`Yes, ${label.toLowerCase()}`}
        busy={change.isPending}
        onConfirm={() => change.mutate(null, { onSettled: close })}
        onCancel={close}
      />
    </>
  );
}
