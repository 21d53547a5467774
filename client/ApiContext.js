import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

export function useApi() {
  return useContext(ApiContext);
}

/** Calls are made even when offline and are not repeated, so a screen can say at once what failed. */
export function createQueryClient() {
  const once = { networkMode: 'always', retry: false };
  return new QueryClient({ defaultOptions: { queries: once, mutations: once } });
}
