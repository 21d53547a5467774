import { readColumns } from '@scanstead/core/cells.js';
import { columnsOfServices } from '@scanstead/core/useSetup.js';
import { mergeValues } from '../databases/mergeValues.js';
import { lockDatabase } from '../databases/queries.js';
import { invalidField } from '../errors.js';

/**
 * Rows that were stored before a use read their database were never checked for it. This gives their
 * cells the one spelling that reports add up, or refuses the link and names a cell to fix.
 */
export async function adoptCells(db, service) {
  if (!service.use || !service.databaseId) return;
  const database = await lockDatabase(db, service.orgId, service.databaseId);
  const definitions = columnsOfServices([service]);
  const { rows } = await db.query(
    'select value, columns from database_values where database_id = $1 and columns ?| $2',
    [database.id, definitions.map(({ name }) => name)],
  );

  const respelled = rows.map(({ value, columns: typed }) => {
    const { columns, problem } = readColumns(definitions, typed);
    if (problem) throw invalidField('databaseId', `Fix the row ${value} first. ${problem}`);
    return { value, columns };
  });
  await mergeValues(db, database, respelled);
}
