import { useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@yau-lok/domain';
import { HttpStatusCode } from 'axios';
import { useStore } from 'jotai';
import { useEffect } from 'react';

import {
  isNetworkConsistent,
  routesSchema,
  stopsSchema,
  timetablesSchema,
} from './schemas/network';
import { subscribeToLiveActions } from './useLiveFeed';
import { useStoredQuery } from './useStoredQuery';
import { BUNDLED_SNAPSHOT_ID, networkAtom, storedNetworkAtom } from '../state/network';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

async function fetchNetwork(api, signal) {
  const [routes, stops, timetables] = await Promise.all([
    api.fetchResource('/routes', routesSchema, signal),
    api.fetchResource('/stops', stopsSchema, signal),
    api.fetchResource('/timetables', timetablesSchema, signal),
  ]);
  const network = { snapshotId: BUNDLED_SNAPSHOT_ID, routes, stops, timetables };
  if (!isNetworkConsistent(network)) {
    throw new Error('/routes, /stops and /timetables describe different networks');
  }
  return network;
}

/** Whether the server rejected an id of `network`, or sent a record for a stop that it lacks. */
function isNetworkOutdated(network, { type, error, data }) {
  if (type === 'failed') return error.response?.status === HttpStatusCode.NotFound;
  if (type !== 'success') return false;
  return data.some(
    ({ directionId, stopId, stopIndex }) =>
      stopId && network.directionsById.get(directionId)?.stopIds[stopIndex] !== stopId
  );
}

/** Downloads the network periodically, and at once when a live response disagrees with it. */
export function useNetworkSync() {
  const store = useStore();
  const queryClient = useQueryClient();
  const { refetch } = useStoredQuery({
    queryKey: ['network'],
    storedAtom: storedNetworkAtom,
    fetchValue: fetchNetwork,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  useEffect(
    () =>
      subscribeToLiveActions(queryClient, (action) => {
        if (isNetworkOutdated(store.get(networkAtom), action)) refetch({ cancelRefetch: false });
      }),
    [queryClient, refetch, store]
  );
}
