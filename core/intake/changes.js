import { findUseCase } from '../useCases/index.js';
import { earlierScansScope } from '../verdict/earlierScans.js';

/** Whether other phones' scans can change this service's verdicts. A run is made on one phone. */
export function needsOthersScans(service) {
  const scope = earlierScansScope(service);
  return scope === 'run' ? !findUseCase(service)?.run : scope !== 'none';
}

/** Whether a reply of `GET /changes` is sent at once. `openService` is the service in use, if any. */
export function endsWait(changes, openService) {
  const { fromStart, restarted, account, ownScans, serviceIds, databaseIds } = changes;
  if (fromStart || restarted || account || ownScans) return true;
  if (!openService) return serviceIds.length > 0 || databaseIds.length > 0;
  return serviceIds.includes(openService.id) || databaseIds.includes(openService.databaseId);
}
