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
  ...['captureType', 'symbology', 'mode', 'validatedBy', 'serviceId', 'runId', 'note'],
  ...['offline', 'overLimit', 'conflict', 'conflictReason', 'recordedAnyway', 'unanswered'],
];

const HEADINGS = [
  ...['id', 'scannedAt', 'service', ...PLAIN_FIELDS, 'details'],
  ...['lat', 'lng', 'accuracyM', 'voidedAt', 'voidedBy', 'voidReason', 'receivedAt'],
];

const EXPRESSIONS = [
  ...['id', inMilliseconds('scanned_at'), inMilliseconds('received_at')],
  ...['lat', 'lng', 'accuracy_m', 'voided', 'gs1', "nullif(answers, '[]')"],
  ...[...PLAIN_FIELDS.map(columnOf), "nullif(details, '{}')"],
];

const parsed = (json) => json && JSON.parse(json);

/** Streams the scans of some days as CSV: service by service, oldest first. */
export async function exportScans({ pool, config }, reply, organisation, wanted) {
  const scope = await loadScope(pool, organisation, wanted);
  const mediaBase = config.PUBLIC_URL ? new URL('/media', config.PUBLIC_URL).href : '/media';
  const fields = layOutFields(scope.services, await listFieldsInUse(pool, scope), mediaBase);
  const writeTime = createTimeWriter(organisation.timeZone);

  function cellsOf(service, row) {
    const [id, scannedAt, receivedAt, lat, lng, accuracyM, voiding, gs1, answers, ...plain] = row;
    const voided = parsed(voiding);
    return [id, writeTime(Number(scannedAt)), service.name].concat(
      plain,
      [parsed(lat), parsed(lng), parsed(accuracyM)],
      [voided && writeTime(Date.parse(voided.at)), voided?.by, voided?.reason],
      [writeTime(Number(receivedAt))],
      fields.cellsOf(service, { id, gs1: parsed(gs1), answers: parsed(answers) }),
    );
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
