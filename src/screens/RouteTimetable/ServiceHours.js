import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

function LabelledTime({ label, departure, isHighlighted }) {
  const { i18n } = useTranslation();
  return (
    <View
      accessible
      aria-label={joinPhrases(i18n, [label, departure.clockTime])}
      style={styles.time}>
      <AppText
        variant="footnote"
        weight="semibold"
        color={isHighlighted ? 'primary' : 'onSurfaceVariant'}>
        {label}
      </AppText>
      <AppText variant="figure" color={isHighlighted ? 'primary' : 'onSurface'} isTabular>
        {departure.clockTime}
      </AppText>
    </View>
  );
}

/** The first and last of one day's `departures`, and the next if it is on that day. */
export function ServiceHours({ route, departures, nextDeparture }) {
  const { t } = useTranslation();
  const [firstDeparture] = departures;
  return (
    <View style={styles.row}>
      <LabelledTime label={t(`timetable.first.${route.mode}`)} departure={firstDeparture} />
      {nextDeparture?.serviceDate === firstDeparture.serviceDate && (
        <LabelledTime label={t('timetable.next')} departure={nextDeparture} isHighlighted />
      )}
      <LabelledTime label={t(`timetable.last.${route.mode}`)} departure={departures.at(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.lg },
  time: { flexGrow: 1 },
});
