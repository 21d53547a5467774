/**
 * Every field of a stored scan that can still change. `part` says which ones change together, and
 * `postback` that the customer's server is told when this one does.
 */
const CHANGING = {
  offline: { part: 'verdict' },
  result: { part: 'verdict', postback: true },
  reason: { part: 'verdict' },
  response: { part: 'verdict' },
  warning: { part: 'verdict' },
  details: { part: 'verdict' },
  lastUse: { part: 'verdict' },
  validatedBy: { part: 'verdict' },
  unchecked: { part: 'verdict', postback: true },
  uncheckedReason: { part: 'verdict' },
  conflict: { part: 'conflict', postback: true },
  conflictReason: { part: 'conflict' },
  conflictWith: { part: 'conflict', postback: true },
  answers: { part: 'answers' },
  answeredAt: { part: 'answers', postback: true },
  unanswered: { part: 'answers' },
  recordedAnyway: { part: 'correction', postback: true },
  voided: { part: 'correction', postback: true },
  counted: { part: 'quota' },
  overLimit: { part: 'quota' },
};

export const CHANGING_FIELDS = Object.keys(CHANGING);
export const CONFLICT_FIELDS = fieldsOfPart('conflict');
const VERDICT_FIELDS = fieldsOfPart('verdict');

function fieldsOfPart(part) {
  return CHANGING_FIELDS.filter((field) => CHANGING[field].part === part);
}

export function verdictFieldsOf(scan) {
  return Object.fromEntries(VERDICT_FIELDS.map((field) => [field, scan[field]]));
}

export function hasChanged(before, scan) {
  return CHANGING_FIELDS.some((field) => before[field] !== scan[field]);
}

export function isWorthAPostback(before, scan) {
  return CHANGING_FIELDS.some((field) => CHANGING[field].postback && before[field] !== scan[field]);
}
