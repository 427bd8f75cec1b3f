import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavouriteStop } from './useFavouriteStop';
import { describeRoute } from '../../arrivals/arrivalText';
import { listStopVisits } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { Sheet } from '../../components/Sheet';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';

function listRoutes(visits) {
  return [...new Set(visits.map(({ route }) => route))];
}

/** Lets the rider choose which routes of a favourite stop Home shows. One always stays chosen. */
export function FavouriteRoutes({ stop }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const network = useNetwork();
  const { favouriteStop, setRouteIds } = useFavouriteStop(stop.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const routes = listRoutes(listStopVisits(network, stop));
  if (!favouriteStop || routes.length < 2) return null;

  const chosenRoutes = listRoutes(listStopVisits(network, stop, favouriteStop.routeIds));
  const isEveryRouteChosen = chosenRoutes.length === routes.length;

  function toggleRoute(route) {
    const nextRoutes = chosenRoutes.includes(route)
      ? chosenRoutes.filter((chosenRoute) => chosenRoute !== route)
      : [...chosenRoutes, route];
    setRouteIds(nextRoutes.length === routes.length ? null : nextRoutes.map(({ id }) => id));
  }

  return (
    <>
      <Card>
        <ListRow
          aria-label={joinPhrases(i18n, [
            t('stop.routesOnHome'),
            ...chosenRoutes.map((route) => describeRoute(i18n, route)),
          ])}
          leading={<IconTile icon="star" tone="warning" />}
          title={t('stop.routesOnHome')}
          description={
            isEveryRouteChosen
              ? t('stop.allRoutes')
              : chosenRoutes.map(({ shortName }) => shortName).join(' · ')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title={t('stop.routesOnHome')} onClose={() => setIsSheetOpen(false)}>
          <Card>
            {routes.map((route) => {
              const isChosen = chosenRoutes.includes(route);
              return (
                <ListRow
                  key={route.id}
                  role="checkbox"
                  aria-label={describeRoute(i18n, route)}
                  aria-checked={isChosen}
                  disabled={isChosen && chosenRoutes.length === 1}
                  leading={<RouteBadge route={route} />}
                  title={localize(route, 'longName')}
                  trailing={
                    <Icon
                      name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                      color={isChosen ? 'primary' : 'onSurfaceVariant'}
                    />
                  }
                  onPress={() => toggleRoute(route)}
                />
              );
            })}
          </Card>
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
