import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccount, usePhone, useStatus } from '../../contexts/PhoneContext.js';
import { HISTORY_PAGE, listHistory } from '../../storage/history.js';

const allScans = ({ pages }) => pages.flat();

/** `query.data` is the scans loaded so far. Nothing is read again while another screen is in front. */
export function useHistory(filter) {
  const { db } = usePhone();
  const user = useAccount((account) => account.user);
  const inFront = useIsFocused();
  const version = useStatus(({ storageVersion }) => (inFront ? storageVersion : null));

  const query = useInfiniteQuery({
    queryKey: ['history', user.id, user.role, filter],
    queryFn: ({ pageParam, signal }) =>
      listHistory(db, user, { ...filter, beforeSeq: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page[HISTORY_PAGE - 1]?.seq,
    select: allScans,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  // The pages are read again in place, so the list stays where it was scrolled to.
  const { isFetching, refetch } = query;
  const versionRead = useRef(version);
  useEffect(() => {
    if (version === null || version === versionRead.current || isFetching) return;
    versionRead.current = version;
    refetch();
  }, [version, isFetching, refetch]);

  // Asking for a page would cancel a reading that is under way, so that one finishes first.
  async function loadMore() {
    if (isFetching) await refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage();
  }

  return { query, loadMore };
}
