import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { listMappings } from '../databases/importMappings.js';
import { findDatabaseWithVersion, listServicesUsing } from '../databases/queries.js';
import { listTextsHolding } from '../databases/rowQueries.js';
import { found } from '../errors.js';
import { openTable } from './files/openTable.js';
import { chooseMapping } from './mapping/chooseMapping.js';
import { layOut, problemWith, refuseUnknownHeadings } from './mapping/layOut.js';

/**
 * Opens a file for a database, and settles which column holds what. `given` is the part of the
 * mapping that the caller has chosen. A `question` or a `problem` stands in the way of storing it.
 */
export async function openFile(pool, { organisation, databaseId, given }, bytes) {
  const { id: orgId, timeZone } = organisation;
  const database = found(await findDatabaseWithVersion(pool, orgId, databaseId), 'database');
  const services = await listServicesUsing(pool, database);
  const remembered = await listMappings(pool, databaseId);
  const target = { database, services, remembered, definitions: columnsOfServices(services) };

  const table = await openTable(bytes, given, remembered);
  if (table.isDownload && table.reading.sheet) await restoreLineEnds(pool, databaseId, table);
  refuseUnknownHeadings(table, given);
  const { mapping, question } = chooseMapping(table, given, target);
  const layout = layOut(table, mapping, target);
  const problem = problemWith(layout, mapping, database);
  return { ...target, timeZone, table, mapping, layout, question, problem };
}

/** SheetJS reads CR LF as LF, which would turn a downloaded contact card into another code. */
async function restoreLineEnds(pool, databaseId, table) {
  const texts = await listTextsHolding(pool, databaseId, '\r\n');
  const stored = new Map(texts.map((text) => [text.replaceAll('\r\n', '\n'), text]));
  const { textOf } = table;
  table.textOf = (cell) => stored.get(cell) ?? textOf(cell);
}
