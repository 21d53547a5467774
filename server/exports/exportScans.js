import { exportFileName } from '@scanstead/core/schemas/export.js';
import { loadScope } from '../scans/scope.js';
import { FIXED_COLUMNS, fixedCells } from './columns.js';
import { sendCsv } from './csv.js';
import { layOutFields, withoutRepeats } from './layout.js';
import { listFieldsInUse, readPages } from './queries.js';
import { createTimeWriter } from './times.js';

const HEADINGS = FIXED_COLUMNS.map(({ heading }) => heading);
const EXPRESSIONS = [...FIXED_COLUMNS.map(({ sql }) => sql), 'gs1', "nullif(answers, '[]')"];

const parsed = (json) => json && JSON.parse(json);

/** Streams the scans of some days as CSV: service by service, oldest first. */
export async function exportScans({ pool, config }, reply, organisation, wanted) {
  const scope = await loadScope(pool, organisation, wanted);
  const mediaBase = config.PUBLIC_URL ? new URL('/media', config.PUBLIC_URL).href : '/media';
  const fields = layOutFields(scope.services, await listFieldsInUse(pool, scope), mediaBase);
  const writeTime = createTimeWriter(organisation.timeZone);

  function cellsOf(service, row) {
    const [id] = row;
    const [gs1, answers] = row.slice(FIXED_COLUMNS.length).map(parsed);
    const further = fields.cellsOf(service, { id, gs1, answers });
    return fixedCells(row, { service, writeTime }).concat(further);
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
