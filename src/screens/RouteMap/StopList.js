import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoServiceNotice } from './NoServiceNotice';
import { RouteSwitcher } from './RouteSwitcher';
import { RouteTitle } from './RouteTitle';
import { StopListItem } from './StopListItem';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SPACING } from '../../styles/tokens';

export function StopList({ visits, selectedVisit, feeds, serviceStatus, isCondensed }) {
  const insets = useSafeAreaInsets();
  const isServed = serviceStatus === 'served';
  return (
    <FlashList
      // FlashList applies `initialScrollIndex` only when it mounts.
      key={[selectedVisit.key, isServed, isCondensed].join()}
      testID="stop-list"
      data={visits}
      keyExtractor={(visit) => visit.key}
      initialScrollIndex={isServed ? selectedVisit.stopIndex : undefined}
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
