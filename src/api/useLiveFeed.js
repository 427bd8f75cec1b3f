import { useIsFocused } from '@react-navigation/native';
import { matchQuery, useQueries } from '@tanstack/react-query';
import { SECOND_MS } from '@yau-lok/domain';
import { useAtomValue } from 'jotai';

import { useApi } from './ApiProvider';
import { useClockValue } from '../hooks/useClockValue';
import { isOnlineAtom } from '../state/device';

const LIVE_QUERY_KEY = ['live'];
const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
// Only a hidden screen or a backgrounded app misses this many refreshes. Its records would show
// "may be outdated", or only vehicles that have gone, until the next response.
const MAX_CACHE_AGE_MS = 3 * REFRESH_INTERVAL_MS;
const LOADING_FEED = { status: 'loading', records: [] };
const UNAVAILABLE_FEED = { status: 'unavailable', records: [] };
const OFFLINE_FEED = { status: 'offline', records: [] };

export function getLiveQueryOptions(api, path, schema) {
  return {
    queryKey: [...LIVE_QUERY_KEY, path],
    queryFn: ({ signal }) => api.fetchResource(path, schema, signal),
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}

/** Calls `listener(action)` with each react-query action on a live query, such as "failed". */
export function subscribeToLiveActions(queryClient, listener) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action && matchQuery({ queryKey: LIVE_QUERY_KEY }, query)) listener(action);
  });
}

function combineResults(results) {
  // Retries never end, so `isError` stays false.
  if (results.some(({ failureCount }) => failureCount > 0)) return UNAVAILABLE_FEED;
  if (results.some(({ isPending }) => isPending)) return LOADING_FEED;
  return {
    status: 'live',
    records: results.flatMap(({ data }) => data),
    receivedAtMs: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
  };
}

function isFeedExpired({ status, receivedAtMs }) {
  return status === 'live' && Date.now() - receivedAtMs > MAX_CACHE_AGE_MS;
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
  const isExpired = useClockValue(() => isFeedExpired(feed));
  const isOnline = useAtomValue(isOnlineAtom);
  if (!isOnline) return OFFLINE_FEED;
  return isExpired ? LOADING_FEED : feed;
}
