import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** Options for a `navigate` that follows a save, which the guard lets through. */
export const AFTER_SAVE = { state: { saved: true } };

/** While `when` holds, leaving the page by any way asks first. A page may have only one. */
export function DiscardGuard({ when }) {
  const blocker = useBlocker(({ nextLocation, historyAction }) => {
    const followsSave = historyAction !== 'POP' && nextLocation.state?.saved;
    return when && !followsSave;
  });
  useWindowEvent('beforeunload', (event) => {
    if (when) event.preventDefault();
  });

  return (
    <DiscardDialog
      visible={blocker.state === 'blocked'}
      onConfirm={() => blocker.proceed?.()}
      onCancel={() => blocker.reset?.()}
    />
  );
}

export function DiscardDialog(props) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
