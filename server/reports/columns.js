import { isAskedOfScan } from '@scanstead/core/questions/moments.js';

const PICTURE_QUESTIONS = ['photo', 'signature'];

/** Shows what the view's SQL selects under this name. `inAt` is selected as `in_at`. */
export function column(key, label, type = 'text') {
  return { key, label, type };
}

/** Shows one of the line's `details`. */
export function detailColumn(key, label, type = 'text') {
  return { key, label, type, isDetail: true };
}

/** The columns of a table of totals: what each line adds up, selected as `label`, and the figures. */
export function totalsColumns(heading, figures) {
  return [
    column('label', heading),
    ...figures.map(({ id, label, type = 'number' }) => column(id, label, type)),
  ];
}

/** Shows one of the line's `answers`. A link opens the picture of its `scan_id`, or of its `run_id`. */
export function answerColumn(questionId, label, { type = 'text', isOfRun = false } = {}) {
  return { key: questionId, label, type, questionId, answerKey: questionId, isOfRun };
}

/**
 * A view's own columns, then one for each question of the service that it does not show already. A
 * question that was reworded has a column for each wording.
 */
export function columnsOf({ columns, askedAt = [] }, service) {
  const isShown = ({ id }) => columns.some(({ questionId }) => questionId === id);
  const questions = [...service.questions, ...service.archivedQuestions];
  const further = questions
    .filter((question) => askedAt.includes(question.askAt) && !isShown(question))
    .map((question) =>
      columnOfQuestion(
        question,
        questions.filter(({ id }) => id === question.id),
      ),
    );
  return [...columns, ...further];
}

function columnOfQuestion(question, wordings) {
  const { id, prompt, type } = question;
  const kind = {
    type: PICTURE_QUESTIONS.includes(type) ? 'link' : 'text',
    isOfRun: !isAskedOfScan(question),
  };
  const answerKey = wordings.length > 1 ? `${id}:${prompt}` : id;
  const key = `answer:${question === wordings[0] ? id : answerKey}`;
  return { ...answerColumn(id, prompt, kind), key, answerKey };
}
