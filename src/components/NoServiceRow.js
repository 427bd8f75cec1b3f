import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { RouteBadge } from './RouteBadge';
import { describeMissingTimes, describeVisit, getVisitTitle } from '../arrivals/arrivalText';
import { getVisitParams } from '../arrivals/stopVisits';
import { useArrivalsDisplay } from '../hooks/useArrivalsDisplay';

/** A direction with no arrival soon. Opens the route. */
export function NoServiceRow({ feed, visit }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const display = useArrivalsDisplay(feed, visit);
  return (
    <ListRow
      aria-label={describeVisit(i18n, visit, display)}
      leading={<RouteBadge route={visit.route} />}
      title={getVisitTitle(i18n, visit)}
      description={describeMissingTimes(i18n, display)}
      onPress={() => navigation.navigate('RouteMap', getVisitParams(visit))}
    />
  );
}
