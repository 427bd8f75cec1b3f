import { atom } from 'jotai';
import * as v from 'valibot';

import { getNowMs } from './clock';
import { createStoredAtom } from './storedAtom';
import { timestampSchema } from '../api/schemas/common';

/** One record per stop and chosen route. A null `routeId` stands for every route of the stop. */
export const favouritesAtom = createStoredAtom({
  key: 'favourites',
  schema: v.array(
    v.object({ stopId: v.string(), routeId: v.nullable(v.string()), createdAt: timestampSchema })
  ),
  defaultValue: [],
});

/** One { stopId, routeIds } per stop, oldest first. A null `routeIds` stands for every route. */
export const favouriteStopsAtom = atom((get) => {
  const favourites = [...get(favouritesAtom)].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
  return [...new Set(favourites.map(({ stopId }) => stopId))].map((stopId) => {
    const routeIds = favourites
      .filter((favourite) => favourite.stopId === stopId)
      .map(({ routeId }) => routeId);
    return { stopId, routeIds: routeIds.includes(null) ? null : routeIds };
  });
});

/** Replaces the routes of a favourite stop. Empty `routeIds` remove the stop. */
export const setFavouriteStopAtom = atom(null, (get, set, { stopId, routeIds }) => {
  const favourites = get(favouritesAtom);
  const createdAt =
    favourites.find((favourite) => favourite.stopId === stopId)?.createdAt ??
    new Date(getNowMs({ get })).toISOString();
  return set(favouritesAtom, [
    ...favourites.filter((favourite) => favourite.stopId !== stopId),
    ...(routeIds ?? [null]).map((routeId) => ({ stopId, routeId, createdAt })),
  ]);
});
