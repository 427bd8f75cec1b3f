import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoServiceNotice } from './NoServiceNotice';
import { RouteSwitcher } from './RouteSwitcher';
import { RouteTitle } from './RouteTitle';
import { StopListItem } from './StopListItem';
import { useInitialScroll } from './useInitialScroll';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SPACING } from '../../styles/tokens';

export function StopList({ visits, selectedVisit, feeds, serviceStatus, isCondensed }) {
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
          {isCondensed && <RouteTitle visit={selectedVisit} style={styles.title} />}
          {isCondensed && <RouteSwitcher route={selectedVisit.route} />}
          {!isServed && <NoServiceNotice status={serviceStatus} selectedVisit={selectedVisit} />}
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
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
