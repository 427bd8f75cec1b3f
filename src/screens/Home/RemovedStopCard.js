import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { setFavouriteStopAtom } from '../../state/favourites';

/** A favourite whose stop is not in the current network. */
export function RemovedStopCard({ stopId }) {
  const { t } = useTranslation();
  const setFavouriteStop = useSetAtom(setFavouriteStopAtom);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="map-marker-off" tone="warning" />}
        title={t('stop.noLongerServed')}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t('stop.removeFavourite')}
            onPress={() => setFavouriteStop({ stopId, routeIds: [] })}
          />
        }
      />
    </Card>
  );
}
