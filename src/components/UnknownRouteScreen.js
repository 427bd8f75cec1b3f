import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState/EmptyState';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

/** For a link to a route that is not in the current network. */
export function UnknownRouteScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TitleBar title={t('routeMap.title')} />}>
      <EmptyState icon="map-marker-off" title={t('routeMap.unknownRoute')}>
        <Button
          label={t('routeMap.showRoutes')}
          variant="tonal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </Screen>
  );
}
