import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import { useAtomValue } from 'jotai';

import { useApi } from './ApiProvider';
import { isOnlineAtom } from '../state/device';

export const LIVE_QUERY_KEY = ['live'];

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const MAX_CACHE_AGE_MS = 2 * MINUTE_MS;
const OFFLINE_FEED = { status: 'offline', records: [] };

export function getLiveQueryOptions(api, path, schema) {
  return {
    queryKey: [...LIVE_QUERY_KEY, path],
    queryFn: ({ signal }) => api.fetchResource(path, schema, signal),
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}

// After a long time in the background, cached records list only vehicles that have gone.
function isLoading({ isPending, isFetching, dataUpdatedAt }) {
  return isPending || (isFetching && Date.now() - dataUpdatedAt > MAX_CACHE_AGE_MS);
}

function combineResults(results) {
  // Retries never end, so `isError` stays false.
  if (results.some(({ failureCount }) => failureCount > 0)) {
    return { status: 'unavailable', records: [] };
  }
  if (results.some(isLoading)) return { status: 'loading', records: [] };
  return { status: 'live', records: results.flatMap(({ data }) => data) };
}

/**
 * Polls `paths` while the screen is visible. Returns { status, records }, where `status` is
 * "loading", "live", "unavailable" or "offline", and `records` is empty unless it is "live".
 */
export function useLiveFeed(paths, schema) {
  const api = useApi();
  const feed = useQueries({
    queries: paths.map((path) => getLiveQueryOptions(api, path, schema)),
    combine: combineResults,
    subscribed: useIsFocused(),
  });
  return useAtomValue(isOnlineAtom) ? feed : OFFLINE_FEED;
}
