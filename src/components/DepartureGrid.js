import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from './AppText';
import { joinPhrases } from '../locales/languages';
import { RADIUS, SPACING } from '../styles/tokens';

const COLUMN_COUNTS = [4, 3, 2];
const CELL_PADDING = SPACING.xs;
const TILE_PADDING = SPACING.xs;
const APPEARANCE_BY_STATUS = {
  past: { color: 'onSurfaceVariant', weight: 'regular' },
  next: { color: 'onPrimary', background: 'primary' },
  later: { color: 'onSurface', background: 'background' },
};

/** `gridWidth` is 0 before the first layout, and while the screen is hidden. */
function getColumnCount(gridWidth, timeWidth) {
  if (gridWidth === 0) return COLUMN_COUNTS[0];
  const cellWidth = timeWidth + 2 * (CELL_PADDING + TILE_PADDING);
  return COLUMN_COUNTS.find((count) => count * cellWidth <= gridWidth) ?? 1;
}

function DepartureTile({ time, status, description, onTimeLayout }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { color, weight, background } = APPEARANCE_BY_STATUS[status];
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinPhrases(i18n, [t(`shuttles.departure.${status}`, { time }), description])}
      style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText variant="label" weight={weight} color={color} isTabular onLayout={onTimeLayout}>
        {time}
      </AppText>
      {status === 'next' && (
        <AppText variant="caption" color={color}>
          {t('shuttles.next')}
        </AppText>
      )}
    </View>
  );
}

/**
 * `departures` are { time, status }, where `status` is "past", "next" or "later". `description`,
 * such as "To HKUST", ends each spoken label. Large text gets fewer columns.
 */
export function DepartureGrid({ departures, description }) {
  const [gridWidth, setGridWidth] = useState(0);
  const [timeWidth, setTimeWidth] = useState(0);
  const minWidth = `${Math.floor(100 / getColumnCount(gridWidth, timeWidth))}%`;
  const measureGrid = ({ nativeEvent }) => setGridWidth(nativeEvent.layout.width);
  // Tabular figures give every time the width of the first.
  const measureTime = ({ nativeEvent }) => setTimeWidth(nativeEvent.layout.width);
  return (
    <View role="list" style={styles.grid} onLayout={measureGrid}>
      {departures.map(({ time, status }, index) => (
        <View key={index} style={[styles.cell, { minWidth }]}>
          <DepartureTile
            time={time}
            status={status}
            description={description}
            onTimeLayout={index === 0 ? measureTime : undefined}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 46,
    padding: TILE_PADDING,
    borderRadius: RADIUS.tile,
  },
});
