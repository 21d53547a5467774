import {
  COLUMNS_OF_ANY_DATABASE,
  columnNameFor,
  FIELDS_OF_A_ROW,
} from '@scanstead/core/cells/readCell.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { invalidField, notFound, Refusal } from '../errors.js';
import { changeDatabase } from './changeDatabase.js';
import { removeCells } from './changeRows.js';
import { checkStoredCells } from './checkStoredCells.js';
import { columnsInUse, columnsReadBy } from './columnsInUse.js';
import { changeMappedColumns } from './importMappings.js';
import { findDatabase, listServicesUsing } from './queries.js';
import { changeServicesNaming, renameEverywhere } from './renameEverywhere.js';
import { hasCells } from './rowQueries.js';

/** Checks and cards follow the new name. A use case cannot, since it reads columns by fixed names. */
export function renameColumn(pool, orgId, id, { name, newName: typed }) {
  return changeDatabase(pool, { orgId, id }, async (db, database) => {
    const services = await listServicesUsing(db, database);
    const readsIt = (service) => columnsOfServices([service]).some((one) => one.name === name);
    refuseIfNeeded(database, name, services.filter(readsIt));

    const newName = spelledAsRead(typed, name, services);
    if (newName !== name) {
      await freeName(db, database, name, newName);
      await renameEverywhere(db, database, name, newName);
      for (const service of services) await checkStoredCells(db, service, 'newName');
    }
    return findDatabase(db, orgId, id);
  });
}

export function removeColumn(pool, orgId, id, name) {
  return changeDatabase(pool, { orgId, id }, async (db, database) => {
    const services = await listServicesUsing(db, database);
    const readsIt = (service) => columnsReadBy(service).includes(name);
    refuseIfNeeded(database, name, services.filter(readsIt));

    await forgetColumn(db, id, name);
    await changeServicesNaming(db, database, name, ({ cardColumns }) => ({
      cardColumns: cardColumns.filter((shown) => shown !== name),
    }));
    return findDatabase(db, orgId, id);
  });
}

/** "age" becomes "Age" where a check is waiting for a column of that name. */
function spelledAsRead(typed, oldName, services) {
  const wanted = columnsInUse(services).find(
    (name) => name !== oldName && name.toLowerCase() === typed.toLowerCase(),
  );
  return wanted ?? columnNameFor(columnsOfServices(services), typed);
}

function refuseIfNeeded(database, name, readers) {
  if (!database.columnNames.includes(name)) throw notFound('column');
  if (COLUMNS_OF_ANY_DATABASE.includes(name)) {
    throw new Refusal(409, 'column_in_use', 'Scans need this column to find their rows.');
  }
  if (readers.length === 0) return;
  const names = readers.map((service) => service.name).join(', ');
  throw new Refusal(409, 'column_in_use', `First change the services that read it: ${names}.`);
}

/** An empty column gives way, so that "Category" can become a ticket check's unfilled `type`. */
async function freeName(db, database, name, newName) {
  const others = [...FIELDS_OF_A_ROW, ...database.columnNames].filter((other) => other !== name);
  const holder = others.find((other) => other.toLowerCase() === newName.toLowerCase());
  if (!holder) return;
  if (!database.columnNames.includes(newName) || (await hasCells(db, database.id, newName))) {
    throw invalidField('newName', 'There is such a column already.');
  }
  await forgetColumn(db, database.id, newName);
}

async function forgetColumn(db, databaseId, name) {
  await removeCells(db, databaseId, name);
  await changeMappedColumns(db, databaseId, (columns) =>
    columns.filter((column) => column.name !== name),
  );
}
