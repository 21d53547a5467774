import { USE_CASES } from '@scanstead/core/useCases/index.js';

const BY_USE_CASE = USE_CASES.filter(({ sharedAnswers }) => sharedAnswers).map(
  ({ id, sharedAnswers }) => {
    const isShared = sharedAnswers
      .map((questionId) => `@.questionId == "${questionId}"`)
      .join(' || ');
    return `when '${id}' then jsonb_path_query_array(s.answers, '$[*] ? (${isShared})')`;
  },
);

/** Those answers of the scan `s` that its use case reads when the same code is scanned again. */
export const SHARED_ANSWERS_SQL = `
  case (select use from services where s.answers <> '[]' and services.id = s.service_id)
    ${BY_USE_CASE.join(' ')} else '[]' end`;
