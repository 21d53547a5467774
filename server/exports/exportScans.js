import { exportFileName } from '@scanstead/core/schemas/export.js';
import { columnOf } from '../db/columns.js';
import { loadScope } from '../scans/scope.js';
import { sendCsv } from './csv.js';
import { layOutFields, withoutRepeats } from './layout.js';
import { inMilliseconds, listFieldsInUse, readPages } from './queries.js';
import { createTimeWriter } from './times.js';

/** Fields that go from the database to the file as they are. */
const PLAIN_FIELDS = [
  ...['value', 'result', 'reason', 'response', 'warning', 'username', 'station', 'deviceId'],
  ...[
    'lat',
    'lng',
    'accuracyM',
    'captureType',
    'symbology',
    'mode',
    'validatedBy',
    'runId',
    'note',
  ],
  ...['offline', 'overLimit', 'conflict', 'conflictReason', 'recordedAnyway', 'unanswered'],
];

const HEADINGS = [
  ...['id', 'scannedAt', 'service', ...PLAIN_FIELDS],
  ...['voidedAt', 'voidedBy', 'voidReason', 'receivedAt', 'serviceId', 'details'],
];

const EXPRESSIONS = [
  ...['id', inMilliseconds('scanned_at'), inMilliseconds('received_at'), 'voided', 'gs1'],
  ...["nullif(answers, '[]')", "nullif(details, '{}')::text", ...PLAIN_FIELDS.map(columnOf)],
];

/** Streams the scans of some days as CSV: service by service, oldest first. */
export async function exportScans({ pool, config }, reply, organisation, wanted) {
  const scope = await loadScope(pool, organisation, wanted);
  const mediaBase = config.PUBLIC_URL ? new URL('/media', config.PUBLIC_URL).href : '/media';
  const fields = layOutFields(scope.services, await listFieldsInUse(pool, scope), mediaBase);
  const writeTime = createTimeWriter(organisation.timeZone);

  function cellsOf(service, [id, scannedAt, receivedAt, voided, gs1, answers, details, ...plain]) {
    return [
      id,
      writeTime(scannedAt),
      service.name,
      ...plain,
      voided && writeTime(Date.parse(voided.at)),
      voided?.by,
      voided?.reason,
      writeTime(receivedAt),
      service.id,
      details,
      ...fields.cellsOf(service, { id, gs1, answers }),
    ];
  }

  async function* batches() {
    for (const service of scope.services) {
      for await (const rows of readPages(pool, EXPRESSIONS, { ...scope, serviceId: service.id })) {
        yield rows.map((row) => cellsOf(service, row));
      }
    }
  }

  const header = withoutRepeats([...HEADINGS, ...fields.headings]);
  return sendCsv(reply, exportFileName(wanted), header, batches());
}
