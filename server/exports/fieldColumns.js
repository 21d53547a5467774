import { GS1_IDENTIFIERS } from '@scanstead/core/barcodes/gs1Table.js';

/** An offline scan brings its own details, so a script could send thousands of names. */
const MOST_DETAIL_COLUMNS = 200;

/** The details that are kept as text, but are not text. */
const DETAIL_TYPES = new Map([
  ...['amount', 'cost', 'difference', 'price', 'shelfPrice', 'worth'].map((name) => [
    name,
    'money',
  ]),
  ['due', 'day'],
  ['since', 'time'],
]);

/**
 * The columns that differ from export to export: one for each detail, GS1 field and question.
 * Each has a `heading`, a `type` and `cellOf(scan)`.
 */
export function fieldColumns(services, fieldsInUse, linkTo) {
  const ofKind = (wanted) => fieldsInUse.filter(({ kind }) => kind === wanted);
  const questionColumns = services.flatMap((service) =>
    questionsOf(service, ofKind('question')).map((question) => ({
      heading: services.length > 1 ? `${service.name}: ${question.prompt}` : question.prompt,
      ...answerColumn(service, question, linkTo),
    })),
  );
  return [
    ...detailColumns(ofKind('detail')),
    ...namesOf(ofKind('gs1')).sort().map(gs1Column),
    ...questionColumns,
  ];
}

function detailColumns(details) {
  const numbers = namesOf(details.filter(({ isNumber }) => isNumber));
  const names = namesOf(details).slice(0, MOST_DETAIL_COLUMNS).sort();
  return names.map((name) => ({
    heading: `details.${name}`,
    type: DETAIL_TYPES.get(name) ?? (numbers.includes(name) ? 'number' : 'text'),
    cellOf: (scan) => ownField(scan.details, name),
  }));
}

function gs1Column(id) {
  return {
    heading: `(${id}) ${GS1_IDENTIFIERS.get(id)?.name ?? 'Field'}`,
    type: 'text',
    cellOf: (scan) => ownField(scan.gs1, id),
  };
}

/** A name such as "constructor" must not find what every object inherits. */
function ownField(record, name) {
  return record && Object.hasOwn(record, name) ? record[name] : null;
}

const ANSWER_TYPES = { number: 'number', photo: 'link', signature: 'link' };

function answerColumn(service, question, linkTo) {
  const isItsAnswer = (answer) => isSameQuestion(askedQuestion(service, answer), question);
  return {
    type: ANSWER_TYPES[question.type] ?? 'text',
    cellOf(scan) {
      if (scan.serviceId !== service.id) return null;
      const answer = scan.answers?.find(({ questionId }) => questionId === question.id);
      if (!answer || !isItsAnswer(answer)) return null;
      return answer.mediaPath ? linkTo(scan.id, question.id) : answer.value;
    },
  };
}

/** The present script, then each other question or wording that these scans have answers to. */
function questionsOf(service, answered) {
  const asked = answered
    .filter(({ serviceId }) => serviceId === service.id)
    .map(({ name, prompt }) => askedQuestion(service, { questionId: name, prompt }))
    .sort((one, other) => one.prompt.localeCompare(other.prompt, 'en'));
  const all = [...service.questions, ...asked];
  return all.filter(
    (question) => question === all.find((first) => isSameQuestion(first, question)),
  );
}

/** The question in the words that this answer was given to. */
function askedQuestion({ questions, archivedQuestions }, { questionId, prompt }) {
  const hasItsId = ({ id }) => id === questionId;
  const known = questions.find(hasItsId) ?? archivedQuestions.find(hasItsId);
  return { id: questionId, type: known?.type, prompt: prompt ?? known?.prompt ?? questionId };
}

function isSameQuestion(one, other) {
  return one.id === other.id && one.prompt === other.prompt;
}

function namesOf(fields) {
  return [...new Set(fields.map(({ name }) => name))];
}
