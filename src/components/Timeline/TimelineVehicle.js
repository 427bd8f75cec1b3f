import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TimelineRow } from './TimelineRow';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { VehicleDisc } from '../VehicleDisc';

const ICONS_BY_MODE = { minibus: 'van-passenger', bus: 'bus-side' };

/** A shaded row that shows a vehicle between two stops. */
export function TimelineVehicle({ route, label, isStale, railAbove = 'upcoming', ...rowProps }) {
  const { colors } = useTheme();
  return (
    <TimelineRow
      accessible
      route={route}
      railAbove={railAbove}
      railBelow="upcoming"
      marker={
        <VehicleDisc isStale={isStale}>
          <Icon name={ICONS_BY_MODE[route.mode]} size={16} color="onVehicle" />
        </VehicleDisc>
      }
      style={{ backgroundColor: colors.background }}
      {...rowProps}>
      <View style={styles.content}>
        <AppText variant="footnote" weight="semibold" color="onSurfaceVariant" isTabular>
          {label}
        </AppText>
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
