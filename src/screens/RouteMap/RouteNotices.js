import { ScrollView, StyleSheet } from 'react-native';

import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';
import { StatusBanner } from '../../components/StatusBanner';
import { SPACING } from '../../styles/tokens';

/** Stays above the list, which opens part-way down. Scrolls if large text would crowd the list. */
export function RouteNotices({ route, feed }) {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notices}>
      <StatusBanner feed={feed} isFullBleed />
      <ServiceAlerts routeIds={[route.id]} style={styles.alerts} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '50%' },
  alerts: { margin: SPACING.sm },
});
