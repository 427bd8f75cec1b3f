import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeRoute } from '../../arrivals/arrivalText';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';

export function RouteResult({ route }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const name = useLocalize()(route, 'longName');
  return (
    <ListRow
      aria-label={joinPhrases(i18n, [describeRoute(i18n, route), name])}
      accessibilityHint={t('common.opensRouteMap')}
      leading={<RouteBadge route={route} />}
      title={name}
      onPress={() => navigation.navigate('RouteMap', { routeId: route.id })}
    />
  );
}
