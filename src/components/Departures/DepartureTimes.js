import { StyleSheet, View } from 'react-native';

import { getDepartureStatus } from '../../arrivals/departures';
import { SPACING } from '../../styles/tokens';
import { DepartureGrid } from '../DepartureGrid';

export function DepartureTimes({ departures, nextDeparture, style }) {
  return (
    <View style={[styles.times, style]}>
      <DepartureGrid
        departures={departures.map((departure) => ({
          time: departure.clockTime,
          status: getDepartureStatus(departure, nextDeparture),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  times: { padding: SPACING.md },
});
