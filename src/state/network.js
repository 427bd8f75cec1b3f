import { atom } from 'jotai';

import { createStoredAtom } from './storedAtom';
import bundledNetwork from '../api/bundledNetwork.json';
import { networkSchema } from '../api/schemas/network';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Identifies the network in this build. A download is stored with the id of its build. */
export const BUNDLED_SNAPSHOT_ID = bundledNetwork.snapshotId;

export const storedNetworkAtom = createStoredAtom({
  key: 'network',
  schema: networkSchema,
  defaultValue: bundledNetwork,
});

export const networkAtom = atom((get) => {
  const storedNetwork = get(storedNetworkAtom);
  // After an app update with another network, that network applies until the next download.
  const { routes, stops, timetables } =
    storedNetwork.snapshotId === BUNDLED_SNAPSHOT_ID ? storedNetwork : bundledNetwork;
  return {
    routes,
    stops,
    timetables,
    routesById: indexById(routes),
    stopsById: indexById(stops),
    directionsById: indexById(routes.flatMap((route) => route.directions)),
  };
});
