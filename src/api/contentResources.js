import { useIsFocused } from '@react-navigation/native';
import { HOUR_MS, MINUTE_MS } from '@yau-lok/domain';
import { useAtomValue } from 'jotai';

import { alertsSchema, linksSchema, shuttlesSchema } from './schemas/content';
import { useStoredQuery } from './useStoredQuery';
import { linksAtom, serviceAlertsAtom, shuttlesAtom } from '../state/content';
import { isOnlineAtom } from '../state/device';

const BACKGROUND_STALE_TIME_MS = HOUR_MS;
const ALERTS_REFRESH_INTERVAL_MS = MINUTE_MS;

function createQueryOptions(path, schema, storedAtom) {
  return {
    queryKey: ['content', path],
    storedAtom,
    fetchValue: (api, signal) => api.fetchResource(path, schema, signal),
  };
}

const SHUTTLES_QUERY = createQueryOptions('/shuttles', shuttlesSchema, shuttlesAtom);
const LINKS_QUERY = createQueryOptions('/links', linksSchema, linksAtom);
const ALERTS_QUERY = createQueryOptions('/alerts', alertsSchema, serviceAlertsAtom);

/** Stores shuttles and links before their tabs are opened, and polls alerts for every screen. */
export function useContentSync() {
  useStoredQuery({ ...SHUTTLES_QUERY, staleTime: BACKGROUND_STALE_TIME_MS });
  useStoredQuery({ ...LINKS_QUERY, staleTime: BACKGROUND_STALE_TIME_MS });
  useStoredQuery({ ...ALERTS_QUERY, refetchInterval: ALERTS_REFRESH_INTERVAL_MS });
}

/**
 * Revalidates each time the screen gains focus. Returns { records, failure }, where `records` is
 * null before the first download and `failure` is "offline", "unavailable" or null.
 */
function useContent(queryOptions) {
  const { failureCount } = useStoredQuery({ ...queryOptions, subscribed: useIsFocused() });
  const records = useAtomValue(queryOptions.storedAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  if (!isOnline) return { records, failure: 'offline' };
  return { records, failure: failureCount > 0 ? 'unavailable' : null };
}

export function useShuttles() {
  return useContent(SHUTTLES_QUERY);
}

export function useLinks() {
  return useContent(LINKS_QUERY);
}
