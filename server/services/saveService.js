import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { furtherColumns } from '@scanstead/core/useSetup.js';
import { insertDatabase } from '../databases/queries.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, parseOrRefuse } from '../errors.js';
import { adoptCells } from './adoptCells.js';
import { forStorage } from './forStorage.js';
import { insertService, lockService, updateService } from './queries.js';

export function createService(pool, orgId, input, now) {
  return inTransaction(pool, async (db) => {
    const service = await addService(db, orgId, input, now);
    await adoptCells(db, service);
    return service;
  });
}

/** Sets up a use's service, its empty database and its questions, all or nothing. */
export function createFromUse(pool, orgId, choice, now) {
  const use = findUse(choice);
  const { name = use.title, settings } = choice;
  const limit = use.showsLimit ? choice.limit : use.service.limit;
  return inTransaction(pool, async (db) => {
    const database = await insertDatabase(db, orgId, {
      name: name === use.title ? use.databaseName : name,
      columnNames: furtherColumns(use).map((column) => column.name),
    });
    const service = { ...use.service, use: use.id, name, settings, limit, databaseId: database.id };
    return addService(db, orgId, serviceInputSchema.parse(service), now);
  });
}

/** The changes are checked together with the fields and settings that they leave alone. */
export function changeService(pool, orgId, id, changes) {
  return inTransaction(pool, async (db) => {
    const current = found(await lockService(db, orgId, id), 'service');
    const keepsUse = changes.use === undefined || changes.use === current.use;
    const settings = { ...(keepsUse && current.settings), ...changes.settings };
    const limit = { ...current.limit, ...changes.limit };
    const merged = { ...current, ...changes, settings, limit };
    const next = forStorage(parseOrRefuse(serviceInputSchema, merged));
    const archivedQuestions = [...current.archivedQuestions, ...current.questions].filter(
      (old) => !next.questions.some((question) => question.id === old.id),
    );
    const archived = changes.archived ?? current.archived;
    const service = await updateService(db, id, { ...next, archivedQuestions, archived }).catch(
      explainMissingDatabase,
    );
    if (!keepsUse || service.databaseId !== current.databaseId) await adoptCells(db, service);
    return service;
  });
}

function addService(db, orgId, input, now) {
  const service = { ...forStorage(input), archivedQuestions: [], archived: false };
  return insertService(db, orgId, service, now).catch(explainMissingDatabase);
}

function explainMissingDatabase(error) {
  if (error.constraint !== 'database_is_own') throw error;
  throw invalidField('databaseId', 'That database does not exist.');
}
