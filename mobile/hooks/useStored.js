import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePhone, useStatus } from '../contexts/PhoneContext.js';

/** A query on the phone's own storage, read again whenever that changes. `read` gets `phone`. */
export function useStored(key, read, options) {
  const phone = usePhone();
  const version = useStatus(({ storageVersion }) => storageVersion);
  return useQuery({
    queryKey: ['stored', ...key, version],
    queryFn: () => read(phone),
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...options,
  });
}
