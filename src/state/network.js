import { atom } from 'jotai';

import { createStoredAtom } from './storedAtom';
import bundledNetwork from '../api/bundledNetwork.json';
import { networkSchema } from '../api/schemas/network';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

export const storedNetworkAtom = createStoredAtom({
  key: 'network',
  schema: networkSchema,
  defaultValue: bundledNetwork,
});

export const networkAtom = atom((get) => {
  const { routes, stops, timetables } = get(storedNetworkAtom);
  return {
    routes,
    stops,
    timetables,
    routesById: indexById(routes),
    stopsById: indexById(stops),
    directionsById: indexById(routes.flatMap((route) => route.directions)),
  };
});
