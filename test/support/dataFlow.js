import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

/** The server looks only at how a picture starts. */
export const PICTURE = Buffer.from('ffd8ffe000104a464946', 'hex');

/** A plain HTTP request as this caller, for tests that look at the status or the headers. */
export function send(server, caller, path, { headers, ...options } = {}) {
  const authorization = caller?.token ? { authorization: `Bearer ${caller.token}` } : {};
  return fetch(server.url + path, { ...options, headers: { ...authorization, ...headers } });
}

export function importCsv(admin, databaseId, file, params) {
  return admin.post(`/databases/${databaseId}/import`, Buffer.from(file), {
    headers: { 'content-type': 'text/csv' },
    params,
    timeout: 0,
  });
}

export function csvOfTickets(count) {
  return ['value', ...Array.from({ length: count }, (_, index) => `T${index}`)].join('\n');
}

/** The export's rows as objects by heading. */
export async function exportRows(admin, filters) {
  const csv = await admin.post('/export', filters, { responseType: 'text' });
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

/** `owner` is `{ scanId }` or `{ runId }`, each an id or a list of them. */
export function postPicture(caller, owner, bytes = PICTURE) {
  const form = new FormData();
  for (const [field, ids] of Object.entries(owner)) {
    for (const id of [ids].flat()) form.append(field, id);
  }
  form.append('questionId', 'photo');
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return caller.post('/media', form);
}

export function runOf(service, fields) {
  return {
    id: randomUUID(),
    serviceId: service.id,
    startedAt: new Date().toISOString(),
    ...fields,
  };
}

export function closed(run, scanCount) {
  return { ...run, closedAt: new Date().toISOString(), scanCount };
}

export async function postRun(caller, run) {
  return (await caller.post('/runs', { runs: [run] })).runs[0];
}
