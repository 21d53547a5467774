import { findUseCase } from '../useCases/index.js';
import { isStillAccepted } from '../verdict/results.js';
import { questionsToAsk, subjectsOfScan } from './conditions.js';

/** What may follow this scan, at once or on `request`. A refused or voided scan is asked nothing. */
export function questionsForScan(service, scan, moment = 'scan') {
  if (!isStillAccepted(scan)) return [];
  const useCase = findUseCase(service);
  return service.questions
    .filter(({ askAt }) => askAt === moment)
    .filter((question) => useCase?.asks?.(question, scan) ?? true);
}

/** Whether the conditions of those questions leave a first one to ask. */
export function hasQuestions(service, scan, timeZone, moment = 'scan') {
  const questions = questionsForScan(service, scan, moment);
  if (questions.length === 0) return false;
  return questionsToAsk(questions, [], subjectsOfScan(service, scan, timeZone)).length > 0;
}

export function isUnanswered(service, scan, timeZone) {
  return !scan.answeredAt && hasQuestions(service, scan, timeZone);
}
