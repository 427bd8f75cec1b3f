import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../styles/tokens';

export const VEHICLE_DISC_SIZE = 30;

/** The symbol of a vehicle, on the map and in a timeline. `children` is its glyph. */
export function VehicleDisc({ isStale, children }) {
  const { colors } = useTheme();
  const backgroundColor = isStale ? colors.staleVehicle : colors.vehicle;
  return (
    <View
      testID="vehicle-disc"
      style={[styles.disc, { backgroundColor, borderColor: colors.onVehicle }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: VEHICLE_DISC_SIZE,
    height: VEHICLE_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
