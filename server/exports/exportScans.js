import { exportName } from '@scanstead/core/schemas/export.js';
import { lastingLinks } from '../media/lastingLinks.js';
import { loadScope } from '../scans/scope.js';
import { FIXED_COLUMNS } from './columns.js';
import { connectForDownload } from './downloads.js';
import { fieldColumns } from './fieldColumns.js';
import { countScans, listFieldsInUse, streamScans } from './queries.js';
import { refuseOverSheetLimit, sendTable } from './sendTable.js';

/** Streams the scans that pass the filters: service by service, oldest first. */
export async function exportScans({ pool, downloadPool, config }, request, reply, wanted) {
  const { organisation } = request;
  const { format, ...filters } = wanted;
  const scope = await loadScope(pool, organisation, filters);
  const db = await connectForDownload(downloadPool, reply);
  if (format === 'xlsx') refuseOverSheetLimit(await countScans(db, scope, filters));

  const fieldsInUse = await listFieldsInUse(db, scope, filters);
  const fields = fieldColumns(scope.services, fieldsInUse, lastingLinks(config, request, format));

  return sendTable(reply, {
    name: exportName(filters),
    format,
    timeZone: organisation.timeZone,
    columns: withUniqueHeadings([...FIXED_COLUMNS, ...fields]),
    rows: readScans(db, scope, filters),
    cellsOf: (scan) => scan.fixedCells.concat(fields.map((field) => field.cellOf(scan))),
  });
}

async function* readScans(db, scope, filters) {
  for (const service of scope.services) {
    for await (const rows of streamScans(db, service, scope, filters)) {
      yield rows.map((row) => {
        const [details, gs1, answers] = row.splice(FIXED_COLUMNS.length);
        return { id: row[0], serviceId: service.id, fixedCells: row, details, gs1, answers };
      });
    }
  }
}

/** A question called "value" or two called "Notes" must not hide a column from a reader by name. */
function withUniqueHeadings(columns) {
  const taken = new Set();
  return columns.map((column) => {
    let { heading } = column;
    for (let count = 2; taken.has(heading); count += 1) heading = `${column.heading} (${count})`;
    taken.add(heading);
    return { ...column, heading };
  });
}
