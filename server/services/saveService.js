import { NEW_DATABASE, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { archivedAfter } from '@scanstead/core/questions/prompts.js';
import { checkStoredCells } from '../databases/checkStoredCells.js';
import { inTransaction } from '../db/pool.js';
import { found, parseOrRefuse } from '../errors.js';
import { recodeScansOfService } from '../scans/recodeScans.js';
import { forStorage } from './forStorage.js';
import { checkColumnsExist, databaseIdFor, explainMissingDatabase } from './linkDatabase.js';
import { refuseLostUpdate } from './lostUpdates.js';
import { insertService, lockService, lockServiceOfRequest, updateService } from './queries.js';

/** Sets up a service, and its database if it asks for a new one, all or nothing. */
export function createService(pool, orgId, { requestId, ...input }, now) {
  return inTransaction(pool, async (db) => {
    const made = requestId && (await lockServiceOfRequest(db, orgId, requestId));
    if (!made) return addService(db, orgId, { ...input, requestId }, now);
    const keepsDatabase = input.databaseId === NEW_DATABASE && made.databaseId;
    const databaseId = keepsDatabase ? made.databaseId : input.databaseId;
    return replaceService(db, made, { ...input, databaseId, archived: made.archived }, now);
  });
}

/** Sets up a use case's service, its empty database and its questions. */
export function createFromUseCase(pool, orgId, choice, now) {
  const useCase = findUseCase(choice);
  const { name = useCase.title, settings, requestId } = choice;
  const input = serviceInputSchema.parse({
    ...useCase.service,
    use: useCase.id,
    name,
    settings,
    limit: useCase.showsLimit ? choice.limit : useCase.service.limit,
    databaseId: NEW_DATABASE,
  });
  return createService(pool, orgId, { ...input, requestId }, now);
}

/** The changes are checked together with the fields and settings that they leave alone. */
export function changeService(pool, orgId, id, { expected = {}, ...changes }, now) {
  return inTransaction(pool, async (db) => {
    const current = found(await lockService(db, orgId, id), 'service');
    refuseLostUpdate(current, expected, changes);
    const keepsUseCase = changes.use === undefined || changes.use === current.use;
    const settings = { ...(keepsUseCase && current.settings), ...changes.settings };
    const limit = { ...current.limit, ...changes.limit };
    const input = parseOrRefuse(serviceInputSchema, { ...current, ...changes, settings, limit });
    return replaceService(
      db,
      current,
      { ...input, archived: changes.archived ?? current.archived },
      now,
    );
  });
}

/** Works on any service, also one that could not be saved as it stands. */
export function archiveService(pool, orgId, id) {
  return inTransaction(pool, async (db) => {
    const current = found(await lockService(db, orgId, id), 'service');
    return updateService(db, id, { ...current, archived: true });
  });
}

async function addService(db, orgId, input, now) {
  const databaseId = await databaseIdFor(db, orgId, input);
  const fresh = { ...forStorage(input), databaseId, archivedQuestions: [], archived: false };
  const service = await insertService(db, orgId, fresh, now).catch(explainMissingDatabase);
  await checkStoredCells(db, service);
  await checkColumnsExist(db, service);
  return service;
}

async function replaceService(db, current, input, now) {
  const next = forStorage(input);
  const service = await updateService(db, current.id, {
    ...next,
    databaseId: await databaseIdFor(db, current.orgId, input, current),
    archivedQuestions: archivedAfter(current, next.questions),
  }).catch(explainMissingDatabase);
  if (service.use !== current.use || service.databaseId !== current.databaseId) {
    await checkStoredCells(db, service);
  }
  await checkColumnsExist(db, service, current);
  await recodeScansOfService(db, service, current, now);
  return service;
}
