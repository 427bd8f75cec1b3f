import { useAtomValue, useSetAtom } from 'jotai';

import { favouriteStopsAtom, setFavouriteStopAtom } from '../../state/favourites';

/** `favouriteStop` is undefined for a stop without a star. */
export function useFavouriteStop(stopId) {
  const setFavouriteStop = useSetAtom(setFavouriteStopAtom);
  return {
    favouriteStop: useAtomValue(favouriteStopsAtom).find((stop) => stop.stopId === stopId),
    setRouteIds: (routeIds) => setFavouriteStop({ stopId, routeIds }),
  };
}
