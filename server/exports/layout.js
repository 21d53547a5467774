import { GS1_IDENTIFIERS } from '@scanstead/core/gs1Table.js';

/**
 * The columns that differ from export to export: one for each GS1 field and each question.
 *
 * @returns `headings`, and `cellsOf(service, scan)`, which gives a scan's cells under them
 */
export function layOutFields(services, fieldsInUse, mediaBase) {
  const gs1Ids = idsOf(fieldsInUse.filter(({ kind }) => kind === 'gs1'));
  const questions = services.flatMap((service) => questionsOf(service, fieldsInUse));
  const questionHeading = ({ service, prompt }) =>
    services.length > 1 ? `${service.name}: ${prompt}` : prompt;

  function answerTo(question, scan) {
    const answer = scan.answers?.find(({ questionId }) => questionId === question.id);
    if (answer?.mediaPath) return `${mediaBase}/${scan.id}/${question.id}`;
    const isNumber = question.type === 'number' && String(Number(answer?.value)) === answer?.value;
    return isNumber ? Number(answer.value) : answer?.value;
  }

  return {
    headings: [...gs1Ids.map(gs1Heading), ...questions.map(questionHeading)],
    cellsOf: (service, scan) => [
      ...gs1Ids.map((id) => scan.gs1?.[id]),
      ...questions.map((question) =>
        question.service === service ? answerTo(question, scan) : null,
      ),
    ],
  };
}

/** The present script, then any other question that these scans have answers to. */
function questionsOf(service, fieldsInUse) {
  const answered = fieldsInUse.filter(
    ({ kind, serviceId }) => kind === 'question' && serviceId === service.id,
  );
  const others = idsOf(answered)
    .filter((id) => !service.questionIds.includes(id))
    .map((id) => service.archivedQuestions.find((old) => old.id === id) ?? { id, prompt: id });
  return [...service.questions, ...others].map((question) => ({ ...question, service }));
}

function idsOf(fields) {
  return [...new Set(fields.map(({ id }) => id))].sort();
}

function gs1Heading(id) {
  return `(${id}) ${GS1_IDENTIFIERS.get(id)?.name ?? 'Field'}`;
}

/** A question called "value" or two called "Notes" must not hide a column from a reader by name. */
export function withoutRepeats(headings) {
  const taken = new Set();
  for (const heading of headings) {
    let unique = heading;
    for (let count = 2; taken.has(unique); count += 1) unique = `${heading} (${count})`;
    taken.add(unique);
  }
  return [...taken];
}
