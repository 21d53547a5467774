import { Text } from '@mantine/core';
import { useUsers } from '@scanstead/client/admin/users.js';
import { useCancelRunForm, useRun } from '@scanstead/client/reports/cancelRun.js';
import { formatTime } from '@scanstead/client/reports/format.js';
import { countOf } from '@scanstead/core/common/text.js';
import { Dialog } from '../../components/Dialog.jsx';
import { FormDialog } from '../../components/FormDialog.jsx';
import { Loaded } from '../../components/States.jsx';

const TITLE = 'Cancel this run?';

export function CancelRunDialog({ runId, timeZone, onClose }) {
  const query = useRun(runId);
  const run = query.data;
  const isAbandoned = useUsers().data?.every(({ id }) => id !== run?.userId);
  if (run && !run.cancelled && (run.closedAt || isAbandoned)) {
    return <CancelForm run={run} timeZone={timeZone} onClose={onClose} />;
  }
  return (
    <Dialog title={TITLE} size={520} onClose={onClose}>
      <Loaded query={query}>{() => <Text size="sm">{whyNot(run)}</Text>}</Loaded>
    </Dialog>
  );
}

function whyNot({ cancelled, username }) {
  if (cancelled) return `${cancelled.by} has cancelled it already.`;
  return `It is still open. ${username} can cancel it on their phone.`;
}

function CancelForm({ run, timeZone, onClose }) {
  const { name, username, startedAt, lines } = run;
  const facts = [name, username, formatTime(startedAt, timeZone), countOf(lines.length, 'line')];
  return (
    <FormDialog
      title={TITLE}
      form={useCancelRunForm(run, onClose)}
      submitLabel="Yes, cancel the run"
      tone="bad"
      onClose={onClose}
    >
      <Text size="sm" fw={600}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </FormDialog>
  );
}
