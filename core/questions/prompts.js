/** An answer keeps the `prompt` that was asked, so rewording a question never changes what it means. */

/** Gives each answer that came without a prompt the latest one of its question. */
export function withPrompts({ questions, archivedQuestions = [] }, answers) {
  const known = [...archivedQuestions, ...questions].reverse();
  return answers.map((answer) => {
    const question = known.find(({ id }) => id === answer.questionId);
    return { ...answer, prompt: answer.prompt || (question?.prompt ?? answer.questionId) };
  });
}

/** A service's `archivedQuestions` once it has these questions: each that was removed or reworded. */
export function archivedAfter(service, questions) {
  return [...service.archivedQuestions, ...service.questions].filter(
    (old) => !questions.some(({ id, prompt }) => id === old.id && prompt === old.prompt),
  );
}
