import {
  columnsNamedBy,
  missingColumnProblem,
  unknownNameProblem,
} from '@scanstead/core/checks/columns.js';
import { NEW_DATABASE } from '@scanstead/core/schemas/service.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { findDatabase, insertDatabase } from '../databases/queries.js';
import { invalidField } from '../errors.js';

/** The id of the database that a service names, which is made now if it asks for a new one. */
export async function databaseIdFor(db, orgId, input, current) {
  if (input.databaseId !== NEW_DATABASE) return input.databaseId;
  const useCase = findUseCase(input);
  const name = input.name === useCase?.title ? useCase.databaseName : input.name;
  // A save whose reply was lost has made it already.
  const linked = current?.databaseId && (await findDatabase(db, orgId, current.databaseId));
  if (linked?.name === name && linked.rowCount === 0) return linked.id;
  const columnNames = columnsOfServices([input]).map((column) => column.name);
  return (await insertDatabase(db, orgId, { name, columnNames })).id;
}

export function explainMissingDatabase(error) {
  if (error.constraint !== 'database_is_own') throw error;
  throw invalidField('databaseId', 'That database does not exist.');
}

/** A misspelt column would be empty in every row, and its check would never apply. */
export async function checkColumnsExist(db, service, current) {
  if (columnsNamedBy(service).length === 0) return;
  const database = await findDatabase(db, service.orgId, service.databaseId);
  const namedBefore = current?.databaseId === database.id ? columnsNamedBy(current) : [];
  const known = { ...database, columnNames: [...database.columnNames, ...namedBefore] };
  for (const list of ['checks', 'questions']) {
    service[list].forEach((item, index) => {
      const problem = missingColumnProblem(item, known);
      if (problem) throw invalidField(`${list}.${index}`, problem);
    });
  }
  const cardProblem = unknownNameProblem(service.cardColumns, known);
  if (cardProblem) throw invalidField('cardColumns', cardProblem);
}
