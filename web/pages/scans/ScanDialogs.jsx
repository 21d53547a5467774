import { useExportForm } from '@scanstead/client/admin/exportForm.js';
import { useMissedScanForm, useVoidForm } from '@scanstead/client/admin/scans.js';
import { exportWords } from '@scanstead/client/admin/words.js';
import { clockTime, dayOf } from '@scanstead/core/days.js';
import { useApi } from '@scanstead/client/ApiContext.js';
import { FormDialog } from '../../components/FormDialog.jsx';
import { saveDownload } from '../../components/saveFile.js';
import { useSession } from '../../session/useSession.js';

function useClock() {
  const { timeZone } = useSession().organisation;
  const now = new Date().toISOString();
  return { timeZone, day: dayOf(now, timeZone), time: clockTime(now, timeZone) };
}

export function ExportDialog({ filters, onClose }) {
  const api = useApi();
  const form = useExportForm({
    ...filters,
    today: useClock().day,
    download: ({ path, ...file }) => saveDownload(api, path, file).then(onClose),
  });
  // Choices for an export are not work to be kept, so closing never asks.
  return (
    <FormDialog
      title="Export scans"
      form={{ ...form, isDirty: false }}
      submitLabel={exportWords.submit}
      onClose={onClose}
    />
  );
}

export function MissedScanDialog({ services, serviceId, onAdded, onClose }) {
  const { timeZone, day, time } = useClock();
  // A page served without HTTPS has no randomUUID, and the server then makes the id.
  const initial = { id: crypto.randomUUID?.(), serviceId, day, time };
  const form = useMissedScanForm({ services, timeZone, initial }, ({ id }) => {
    onClose();
    onAdded(id);
  });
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
