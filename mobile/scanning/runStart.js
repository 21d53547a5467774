import { LIVE_VERDICT_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { countedBinsSchema } from '@scanstead/core/schemas/run.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { isSameName } from '@scanstead/core/useCases/parts/verdicts.js';
import { reportError } from '../state/reportError.js';
import { listCellsOfColumn, listOthersDetails } from '../storage/progress.js';
import { listOwnAnswers } from '../storage/runs.js';

/** The questions that start a run. One that is typed suggests the bins, routes or names known. */
export function questionsAtRunStart(phone, service) {
  const withSuggestions = async (question) =>
    question.type === 'text'
      ? { ...question, suggestions: await listKnownAnswers(phone.db, service, question.id) }
      : question;
  return Promise.all(
    service.questions.filter(({ askAt }) => askAt === 'runStart').map(withSuggestions),
  );
}

async function listKnownAnswers(db, service, questionId) {
  const { pickedFromDatabase: picked } = findUseCase(service).run;
  const own = (await listOwnAnswers(db, service.id, questionId)).map(({ answer }) => answer);
  const others =
    picked?.questionId === questionId
      ? [...(await listCellsOfColumn(db, service.databaseId, questionId))].flatMap(
          picked.namesInCell,
        )
      : await listOthersDetails(db, service.id, questionId);

  const names = [...own, ...others].map((name) => name.trim()).filter(Boolean);
  const byLowerCase = new Map(names.map((name) => [name.toLowerCase(), name]));
  return [...byLowerCase.keys()].sort().map((key) => byLowerCase.get(key));
}

/**
 * The `latest` count of this bin, as `{ startedAt, username }`, with no name for one of this phone's
 * own. Unless the server answered, the phone is not sure (`isSure`) that there is no other.
 */
export async function findEarlierCount(phone, service, bin) {
  const ownCounts = await listOwnAnswers(phone.db, service.id, 'bin');
  const onServer = await askForCountedBins(phone, service);
  // An administrator may have cancelled a count that the server has.
  const own = ownCounts
    .filter(({ isSynced }) => !onServer || !isSynced)
    .map(({ answer, startedAt }) => ({ bin: answer, startedAt }));
  const counts = [...(onServer ?? []), ...own].filter((count) => isSameName(count.bin, bin));
  return { latest: counts.pop() ?? null, isSure: Boolean(onServer) };
}

async function askForCountedBins(phone, service) {
  const { api, status } = phone;
  if (!status.getState().connected) return null;
  try {
    const options = { schema: countedBinsSchema, timeout: LIVE_VERDICT_TIMEOUT_MS };
    return (await api.get(`/services/${service.id}/counted-bins`, options)).bins;
  } catch (error) {
    // Whatever kept the server from answering, the count can start.
    if (error.kind !== 'unavailable') reportError(phone, error);
    return null;
  }
}
