import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listNearbyStops } from './nearby';
import { useNetwork } from '../../hooks/useNetwork';
import { useAdapters } from '../../hooks/useRuntime';

const REFUSED_PERMISSIONS = ['denied', 'approximate', 'disabled'];
const STATUS_BY_MUTATION_STATUS = { idle: 'idle', pending: 'locating', error: 'failed' };

async function searchNearbyStops(location, stops) {
  const permission = await location.requestPermission();
  if (REFUSED_PERMISSIONS.includes(permission)) return { status: permission };
  const nearbyStops = listNearbyStops(stops, await location.getPosition());
  return { status: nearbyStops.length > 0 ? 'found' : 'empty', nearbyStops };
}

/**
 * Reads the rider's position only after `startSearch()`. `status` is "idle", "locating", "found"
 * (with `nearbyStops`), "empty", "failed", "denied", "approximate" or "disabled".
 */
export function useNearbySearch() {
  const { location } = useAdapters();
  const { stops } = useNetwork();
  const {
    mutate,
    data,
    status: mutationStatus,
  } = useMutation({
    mutationFn: () => searchNearbyStops(location, stops),
    networkMode: 'always',
  });
  const status = data?.status ?? STATUS_BY_MUTATION_STATUS[mutationStatus];

  // Continues when the rider returns from the system settings with the permission granted.
  useEffect(() => {
    if (!REFUSED_PERMISSIONS.includes(status)) return;
    return focusManager.subscribe(async (isFocused) => {
      if (isFocused && (await location.getPermission()) === 'granted') mutate();
    });
  }, [status, location, mutate]);

  return { status, nearbyStops: data?.nearbyStops, startSearch: () => mutate() };
}
