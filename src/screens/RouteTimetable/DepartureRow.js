import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BandHeading } from './BandHeading';
import { listDepartureTiles } from '../../arrivals/departures';
import { DepartureGrid } from '../../components/DepartureGrid';
import { RADIUS, SPACING } from '../../styles/tokens';

/** Shows a row of listDepartureRows as one slice of a card. The last row has no `nextRow`. */
export function DepartureRow({ row, nextRow, isFirst, nextDeparture, onToggle }) {
  const { colors } = useTheme();
  const isBand = row.type === 'band';
  return (
    <View
      style={[
        styles.slice,
        isBand && styles.divided,
        isFirst && styles.first,
        !nextRow && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}>
      {isBand ? (
        <BandHeading band={row} onPress={onToggle} />
      ) : (
        <View
          style={[
            styles.times,
            isFirst && styles.firstTimes,
            nextRow?.type !== 'times' && styles.lastTimes,
          ]}>
          <DepartureGrid departures={listDepartureTiles(row.departures, nextDeparture)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  times: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  firstTimes: { paddingTop: SPACING.md },
  lastTimes: { paddingBottom: SPACING.md },
});
