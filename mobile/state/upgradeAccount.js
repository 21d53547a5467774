import { findUseCase } from '@scanstead/core/useCases/index.js';
import { initialSettings } from '@scanstead/core/useCases/setup.js';

/** Gives services that an older app saved the fields and settings added since, so that they work offline. */
export function upgradeAccount(account) {
  return { ...account, services: account.services && account.services.map(withDefaults) };
}

function withDefaults(saved) {
  const useCase = findUseCase(saved);
  const settings = { ...(useCase && initialSettings(useCase)), ...saved.settings };
  const questions = saved.questions.map((question) => ({ when: [], ...question }));
  return { checks: [], matchPattern: null, cardColumns: [], ...saved, settings, questions };
}
