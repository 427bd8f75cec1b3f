import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoServiceNotice } from './NoServiceNotice';
import { RouteSwitcher } from './RouteSwitcher';
import { RouteTitle } from './RouteTitle';
import { StopListItem } from './StopListItem';
import { useInitialScroll } from './useInitialScroll';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SectionHeading } from '../../components/SectionHeading';
import { SPACING } from '../../styles/tokens';

export function StopList({ visits, selectedVisit, feeds, serviceStatus, isCondensed }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isServed = serviceStatus === 'served';
  const scrollProps = useInitialScroll(
    isServed ? selectedVisit.stopIndex : undefined,
    feeds.vehicles.status === 'loading'
  );
  return (
    <FlashList
      {...scrollProps}
      testID="stop-list"
      data={visits}
      keyExtractor={(visit) => visit.key}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
      refreshControl={<PullToRefresh />}
      ListHeaderComponent={
        <>
          {!isServed && <NoServiceNotice status={serviceStatus} selectedVisit={selectedVisit} />}
          {isCondensed && <RouteTitle visit={selectedVisit} style={styles.heading} />}
          {isCondensed && <RouteSwitcher route={selectedVisit.route} />}
          {!isServed && (
            <View style={styles.heading}>
              <SectionHeading>{t('routeMap.stops')}</SectionHeading>
            </View>
          )}
        </>
      }
      renderItem={({ item: visit, index }) => (
        <StopListItem
          visit={visit}
          nextVisit={visits[index + 1]}
          feeds={feeds}
          isSelected={visit.key === selectedVisit.key}
          hasTimes={isServed}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
