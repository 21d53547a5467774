/** `formerServices` are the service's replaced versions, oldest first, each with its `replacedAt`. */
export function serviceAt(time, { service, formerServices }) {
  return formerServices.find(({ replacedAt }) => replacedAt > time) ?? service;
}

/**
 * The facts of `decideScan` as they stood at `time`, so that a later change flags nothing. A row's
 * former cells are personal data and are not kept, so `cellsHaveChanged` says that they are unknown.
 */
export function factsAt(time, facts) {
  const { row } = facts;
  const isAfter = (changedAt) => Boolean(changedAt) && changedAt > time;
  return {
    ...facts,
    service: serviceAt(time, facts),
    row: isAfter(row?.refusedSince) ? { ...row, status: 'valid' } : row,
    cellsHaveChanged: isAfter(row?.cellsChangedAt),
  };
}
