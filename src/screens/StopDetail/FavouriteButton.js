import { useTranslation } from 'react-i18next';

import { useFavouriteStop } from './useFavouriteStop';
import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../hooks/useRuntime';

export function FavouriteButton({ stop, routeId }) {
  const { t } = useTranslation();
  const { screenReader } = useAdapters();
  const { favouriteStop, setRouteIds } = useFavouriteStop(stop.id);

  function addFavourite() {
    setRouteIds(routeId ? [routeId] : null);
    screenReader.announce(t('stop.favouriteAdded'));
  }

  function removeFavourite() {
    setRouteIds([]);
    screenReader.announce(t('stop.favouriteRemoved'));
  }

  return favouriteStop ? (
    <IconButton
      icon="star"
      color="star"
      label={t('stop.removeFavourite')}
      onPress={removeFavourite}
    />
  ) : (
    <IconButton icon="star-outline" label={t('stop.addFavourite')} onPress={addFavourite} />
  );
}
