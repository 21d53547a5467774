import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, parseOrRefuse } from '../errors.js';
import { forStorage } from './forStorage.js';
import { insertService, lockService, updateService } from './queries.js';

export function createService(db, orgId, input) {
  const service = { ...forStorage(input), archivedQuestions: [], archived: false };
  return insertService(db, orgId, service).catch(explainMissingDatabase);
}

/** The changes are checked together with the fields that they leave alone. */
export function changeService(pool, orgId, id, changes) {
  return inTransaction(pool, async (db) => {
    const current = found(await lockService(db, orgId, id), 'service');
    const next = forStorage(parseOrRefuse(serviceInputSchema, { ...current, ...changes }));
    const archivedQuestions = [...current.archivedQuestions, ...current.questions].filter(
      (old) => !next.questions.some((question) => question.id === old.id),
    );
    const archived = changes.archived ?? current.archived;
    return updateService(db, id, { ...next, archivedQuestions, archived }).catch(
      explainMissingDatabase,
    );
  });
}

function explainMissingDatabase(error) {
  if (error.constraint !== 'database_is_own') throw error;
  throw invalidField('databaseId', 'That database does not exist.');
}
