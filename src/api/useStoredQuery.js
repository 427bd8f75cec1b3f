import { useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useStore } from 'jotai';

import { useApi } from './ApiProvider';

/**
 * Revalidates `storedAtom` with `fetchValue(api, signal)` and returns the query's state. Screens
 * read the atom, so they show stored data at once and offline.
 */
export function useStoredQuery({ storedAtom, fetchValue, ...queryOptions }) {
  const api = useApi();
  const store = useStore();
  return useQuery({
    ...queryOptions,
    queryFn: async ({ signal }) => {
      const value = await fetchValue(api, signal);
      if (!isEqual(value, store.get(storedAtom))) store.set(storedAtom, value);
      return value;
    },
  });
}
