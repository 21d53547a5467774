import { clockTime, dayOf } from '@scanstead/core/days.js';
import { formatPrice } from '@scanstead/core/money.js';
import { columnOf } from '../db/columns.js';

const NUMERIC_TYPES = ['number', 'money', 'minutes', 'percent'];
const PICTURE_QUESTIONS = ['photo', 'signature'];
const RUN_MOMENTS = ['runStart', 'runEnd'];

/** A view's own columns, then one for each question of the service that it does not show already. */
export function columnsOf({ lines, columns, answers = [] }, service) {
  const isShown = ({ id }) => columns.some(({ source, key }) => source !== 'field' && key === id);
  const questions = [...service.questions, ...service.archivedQuestions].filter(
    (question) => answers.includes(question.askAt) && !isShown(question),
  );
  return [...columns, ...questions.map((question) => answerColumn(question, lines))];
}

function answerColumn({ id, prompt, type, askAt }, { shape }) {
  const isPicture = PICTURE_QUESTIONS.includes(type);
  const column = {
    key: `answer:${id}`,
    questionId: id,
    label: prompt,
    type: isPicture ? 'link' : 'text',
  };
  if (RUN_MOMENTS.includes(askAt)) return { ...column, source: 'runAnswer' };
  // A state's details hold the latest answer of all its scans.
  return { ...column, source: shape === 'state' && !isPicture ? 'detail' : 'answer' };
}

/** The SQL for a column's value in one line. */
export function valueOf(column, scope) {
  const value = storedValueOf(column, scope);
  return column.type === 'link'
    ? `case when ${hasPicture(column, scope)} then ${value} end`
    : value;
}

/** A picture is uploaded after the answer that announces it, perhaps days later. */
function hasPicture({ source, questionId }, { service, bind }) {
  return `exists (
    select from media
    where org_id = ${bind(service.orgId, 'uuid')} and question_id = ${bind(questionId)}
      and owner_id = ${source === 'answer' ? 'scan_id' : 'run_id'})`;
}

function storedValueOf({ source, key, questionId, type }, { bind }) {
  if (source === 'field') return `"${columnOf(key)}"`;
  if (source === 'runState') return 'run_state';
  if (source === 'answer') return `answers_by_id(nullif(answers, '[]')) ->> ${bind(questionId)}`;
  if (source === 'runAnswer') return `run_answers ->> ${bind(questionId)}`;
  const text = `${source === 'cell' ? 'cells' : 'details'} ->> ${bind(questionId ?? key)}`;
  return NUMERIC_TYPES.includes(type) ? `as_number(${text})` : text;
}

/** A value that PostgreSQL gave as text, as the API gives it. */
export function typedValue(type, text) {
  if (text === null) return null;
  if (type === 'money') return formatPrice(text);
  if (type === 'time') return new Date(text).toISOString();
  if (type === 'day') return text || null;
  return NUMERIC_TYPES.includes(type) ? Number(text) : text;
}

/** "Voided by ana, 2027-03-27 17:05: Wrong badge" */
export function describeCorrection(correction, timeZone) {
  if (!correction) return '';
  const [at, kind, by, reason] = JSON.parse(correction);
  const who = `${kind} by ${by}, ${dayOf(at, timeZone)} ${clockTime(at, timeZone)}`;
  return reason ? `${who}: ${reason}` : who;
}
