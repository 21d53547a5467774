import { serviceSchema } from '@scanstead/core/schemas/service.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { readSettings } from '@scanstead/core/useCases/setup.js';

/**
 * A service as the server sent it, or null if this version of the app would get it wrong: it has a use
 * case, mode, question type or check that is unknown here, or an unknown setting that is switched on.
 */
export function readService({ archivedQuestions, ...sent }) {
  const service = serviceSchema.safeParse(sent).data;
  return service && !losesSetting(sent, service) && knowsUseCaseSettings(service) ? service : null;
}

/** Whether parsing, which drops the fields that it does not know, has dropped one that is in use. */
function losesSetting(sent, parsed) {
  if (parsed === undefined) return isInUse(sent);
  if (sent === null || typeof sent !== 'object') return false;
  return Object.keys(sent).some((name) => losesSetting(sent[name], parsed?.[name]));
}

function knowsUseCaseSettings(service) {
  const useCase = findUseCase(service);
  if (!useCase) return !isInUse(service.settings);
  const { problems } = readSettings(useCase, service.settings);
  return !problems.some(({ name }) => isInUse(service.settings[name]));
}

function isInUse(setting) {
  if (setting === null || setting === false || setting === '') return false;
  return typeof setting !== 'object' || Object.values(setting).some(isInUse);
}
