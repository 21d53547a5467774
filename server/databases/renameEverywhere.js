import { columnsReadByConditions, withColumnRenamed } from '@scanstead/core/checks/columns.js';
import { recodeScansOfRows } from '../scans/recodeScans.js';
import { lockService, updateService } from '../services/queries.js';
import { renameCells } from './changeRows.js';
import { changeMappedColumns } from './importMappings.js';
import { listServicesUsing } from './queries.js';
import { listRowsWithCells } from './rowQueries.js';

/** Renames a column in the rows, in the remembered imports and in the services that name it. */
export async function renameEverywhere(db, database, name, newName) {
  await renameCells(db, database.id, name, newName);
  await changeMappedColumns(db, database.id, (columns) =>
    columns.map((column) => (column.name === name ? { ...column, name: newName } : column)),
  );
  await changeServicesNaming(db, database, name, (service) =>
    withColumnRenamed(service, name, newName),
  );
  if (newName !== 'sameAs') return;
  const linked = (await listRowsWithCells(db, database.id, [newName])).map(({ value }) => value);
  await recodeScansOfRows(db, database, linked);
}

/** Saves `changesFor(service)` on each service, archived too, whose card or conditions name a column. */
export async function changeServicesNaming(db, database, name, changesFor) {
  const services = await listServicesUsing(db, database, { withArchived: true });
  const namesIt = (service) =>
    service.cardColumns.includes(name) || columnsReadByConditions(service).includes(name);

  for (const { id } of services.filter(namesIt)) {
    const service = await lockService(db, database.orgId, id);
    await updateService(db, id, { ...service, ...changesFor(service) });
  }
}
