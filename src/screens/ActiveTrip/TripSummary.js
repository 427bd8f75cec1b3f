import Color from 'color';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { getDistanceParts } from '../../reminders/reminderText';
import { RADIUS, SPACING } from '../../styles/tokens';

const TRACK_OPACITY = 0.3;
const TRACK_HEIGHT = 8;

function Figure({ value, unit, caption, label, color }) {
  return (
    <View accessible aria-label={label}>
      <View style={styles.value}>
        <AppText variant="display" color={color} isTabular>
          {value}
        </AppText>
        {unit && <AppText color={color}>{unit}</AppText>}
      </View>
      <AppText color={color}>{caption}</AppText>
    </View>
  );
}

export function TripSummary({ route, alightStopName, progress }) {
  const { t } = useTranslation();
  const color = route.textColor;
  const count = progress.remainingStopCount;
  const distance = getDistanceParts(progress.remainingMeters);
  return (
    <View style={[styles.summary, { backgroundColor: route.color }]}>
      <View accessible aria-label={t('reminders.getOffAt', { stop: alightStopName })}>
        <AppText color={color}>{t('trip.getOffAt')}</AppText>
        <AppText variant="largeTitle" color={color}>
          {alightStopName}
        </AppText>
      </View>
      <View style={styles.figures}>
        <Figure
          value={count}
          caption={t('trip.stopsToGo', { count })}
          label={t('trip.remainingStops', { count })}
          color={color}
        />
        <Figure
          value={distance.value}
          unit={t(`trip.units.${distance.unit}`)}
          caption={t('trip.toYourStop')}
          label={t(`trip.spokenDistance.${distance.unit}`, { value: distance.value })}
          color={color}
        />
      </View>
      <ProgressBar
        label={t('trip.progress')}
        fraction={progress.completedFraction}
        style={[styles.track, { backgroundColor: Color(color).alpha(TRACK_OPACITY).string() }]}
        fillStyle={[styles.fill, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 40 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  fill: { flex: 1, minWidth: TRACK_HEIGHT, borderRadius: RADIUS.pill },
});
