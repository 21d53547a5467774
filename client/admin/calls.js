import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useDebounce } from 'use-debounce';
import { useApi } from '../ApiContext.js';

const TYPING_PAUSE_MS = 250;

/** Holds a function to call after each change. The phone syncs then. */
export const AfterChangeContext = createContext(null);

/** An editor starts from what the server holds now, never from an earlier visit's copy. */
export const UNCACHED = { gcTime: 0 };

/** A TanStack query for one GET. The options are TanStack's, `params`, and the reply's `schema`. */
export function useRead(path, { params, schema, ...options } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: [path, params],
    queryFn: () => api.get(path, { params, schema }),
    ...options,
  });
}

/** A TanStack infinite query whose data is `{ items, total }`, from each page's list `itemsName`. */
export function usePages(path, itemsName, { params, schema, ...options } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam }, schema }),
    initialPageParam: null,
    getNextPageParam: ({ cursor, more }) => (more ? cursor : null),
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page[itemsName]),
      total: pages[0].total,
    }),
    placeholderData: keepPreviousData,
    ...UNCACHED,
    ...options,
  });
}

/** The text as it stood at the last pause in typing. */
export function useDebouncedText(text) {
  const [debounced] = useDebounce(text, TYPING_PAUSE_MS);
  return debounced;
}

/**
 * A TanStack mutation that runs `change(api, input)`. It ends, and calls `onDone` with the reply,
 * only once everything on screen has been read again, but for what lies under `deletedPath`.
 */
export function useChange(change, onDone, { deletedPath } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const afterChange = useContext(AfterChangeContext);
  const stillExists = ({ queryKey: [path] }) => !deletedPath || !path.startsWith(deletedPath);

  return useMutation({
    mutationFn: (input) => change(api, input),
    async onSuccess(reply) {
      afterChange?.();
      await queryClient.invalidateQueries({ predicate: stillExists });
      await onDone?.(reply);
    },
  });
}

/** Sending only these keeps what someone else has changed while the editor was open. */
export function changedFields(before, after) {
  const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]);
  return Object.fromEntries(Object.entries(after).filter(differs));
}
