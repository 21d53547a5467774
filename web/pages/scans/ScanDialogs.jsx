import { useMissedScanForm, useVoidForm } from '@scanstead/client/admin/scans.js';
import { clockTime, dayOf } from '@scanstead/core/common/days.js';
import { FormDialog } from '../../components/FormDialog.jsx';
import { useSession } from '../../session/useSession.js';

export function MissedScanDialog({ services, serviceId, onAdded, onClose }) {
  const { timeZone } = useSession().organisation;
  const now = new Date().toISOString();
  // A page served without HTTPS has no randomUUID, and the server then makes the id.
  const initial = {
    id: crypto.randomUUID?.(),
    serviceId,
    day: dayOf(now, timeZone),
    time: clockTime(now, timeZone),
  };
  const form = useMissedScanForm({ services, timeZone, initial }, onAdded);
  return (
    <FormDialog title="Add a missed scan" form={form} submitLabel="Add scan" onClose={onClose} />
  );
}

export function VoidDialog({ scan, onClose }) {
  return (
    <FormDialog
      title="Void this scan?"
      form={useVoidForm(scan, onClose)}
      submitLabel="Void"
      tone="bad"
      onClose={onClose}
    />
  );
}
