import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount, usePhone, useStatus } from '../../contexts/PhoneContext.js';
import { countConflicts } from '../../storage/history.js';

/** This phone's conflicts by service id. Nothing is counted while another screen is in front. */
export function useConflictCounts() {
  const { db } = usePhone();
  const user = useAccount((account) => account.user);
  const inFront = useIsFocused();
  const version = useStatus(({ storageVersion }) => (inFront ? storageVersion : null));

  const { data } = useQuery({
    queryKey: ['conflicts', user.id, user.role, version],
    queryFn: () => countConflicts(db, user),
    enabled: inFront,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? {};
}
