import { MINUTE_MS } from '@yau-lok/domain';

import {
  isNetworkConsistent,
  routesSchema,
  stopsSchema,
  timetablesSchema,
} from './schemas/network';
import { useStoredQuery } from './useStoredQuery';
import { storedNetworkAtom } from '../state/network';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

async function fetchNetwork(api, signal) {
  const [routes, stops, timetables] = await Promise.all([
    api.fetchResource('/routes', routesSchema, signal),
    api.fetchResource('/stops', stopsSchema, signal),
    api.fetchResource('/timetables', timetablesSchema, signal),
  ]);
  const network = { routes, stops, timetables };
  if (!isNetworkConsistent(network)) {
    throw new Error('/routes, /stops and /timetables describe different networks');
  }
  return network;
}

export function useNetworkQuery() {
  return useStoredQuery({
    queryKey: ['network'],
    storedAtom: storedNetworkAtom,
    fetchValue: fetchNetwork,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
