import { findUse } from '@scanstead/core/uses/index.js';
import { findOpenRun } from '../scanning/runs.js';
import { useStored } from './useStored.js';

/** The user's open run of this service. Null when there is none, and undefined until that is known. */
export function useOpenRun(service) {
  const enabled = Boolean(findUse(service)?.run);
  const { data } = useStored(['openRun', service.id], (phone) => findOpenRun(phone, service), {
    enabled,
  });
  return enabled ? data : null;
}
