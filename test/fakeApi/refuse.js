export function refuse(status, code, message) {
  throw Object.assign(new Error(message), { status, code });
}

/** The record with this id in the user's organisation. */
export function own(records, user, id) {
  const record = records.find((candidate) => candidate.id === id && candidate.orgId === user.orgId);
  return record ?? refuse(404, 'not_found', 'That does not exist.');
}
