/**
 * Duplicates are counted within one service, so two ticket services on one database each admit every
 * ticket. The warning that says so, or '' where that is not the case.
 */
export function sharedDatabaseWarning(service, services = []) {
  if (service.use !== 'tickets' || !service.databaseId) return '';
  const others = services.filter(
    ({ id, use, databaseId, archived }) =>
      id !== service.id && use === 'tickets' && databaseId === service.databaseId && !archived,
  );
  if (others.length === 0) return '';
  const names = others.map(({ name }) => name).join(', ');
  return `This database is also checked by ${names}, so each ticket gets in again there. For one event, use one service and list its gates under Gates.`;
}
