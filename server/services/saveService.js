import { hash, randomBytes, randomUUID } from 'node:crypto';
import { isHashedPin, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, parseOrRefuse } from '../errors.js';
import { insertService, lockService, updateService } from './queries.js';

const PIN_SALT_BYTES = 16;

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

function forStorage(input) {
  const questions = input.questions.map((question, order) => ({
    ...question,
    id: question.id ?? randomUUID(),
    order,
  }));
  return { ...input, questions, kioskPin: input.kioskPin && hashedPin(input.kioskPin) };
}

/** `salt:sha256(salt + pin)` in hex, which a phone can check offline with expo-crypto. */
function hashedPin(pin) {
  if (isHashedPin(pin)) return pin;
  const salt = randomBytes(PIN_SALT_BYTES).toString('hex');
  return `${salt}:${hash('sha256', salt + pin)}`;
}

function explainMissingDatabase(error) {
  if (error.constraint !== 'database_is_own') throw error;
  throw invalidField('databaseId', 'That database does not exist.');
}
