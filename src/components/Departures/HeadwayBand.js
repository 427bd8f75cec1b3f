import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DepartureTimes } from './DepartureTimes';
import { getDepartureStatus } from '../../arrivals/departures';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A period and its headway, which expand to its times. The current band starts expanded. */
export function HeadwayBand({ band: { isPast, headwayMinutes, departures }, nextDeparture }) {
  const { t, i18n } = useTranslation();
  const isCurrent = getDepartureStatus(departures[0], nextDeparture) === 'next';
  const [expansionChoice, setExpansionChoice] = useState(null);
  const isExpanded = expansionChoice ?? isCurrent;
  const [{ clockTime }] = departures;
  const period = { from: clockTime, to: departures.at(-1).clockTime };
  const isSingle = departures.length === 1;
  const describeFrequency = (headwayKey) =>
    headwayMinutes && !isSingle
      ? t(headwayKey, { count: headwayMinutes })
      : t('timetable.departureCount', { count: departures.length });

  return (
    <View>
      <Touchable
        aria-label={joinPhrases(i18n, [
          isSingle ? clockTime : t('timetable.spoken.period', period),
          describeFrequency('timetable.spoken.headway'),
        ])}
        aria-expanded={isExpanded}
        style={styles.heading}
        onPress={() => setExpansionChoice(!isExpanded)}>
        <View style={styles.text}>
          <AppText
            variant="label"
            weight={isPast ? 'regular' : 'semibold'}
            color={isPast ? 'onSurfaceVariant' : 'onSurface'}
            isTabular>
            {isSingle ? clockTime : t('timetable.period', period)}
          </AppText>
          <AppText color="onSurfaceVariant">{describeFrequency('timetable.headway')}</AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
      </Touchable>
      {isExpanded && (
        <DepartureTimes
          departures={departures}
          nextDeparture={nextDeparture}
          style={styles.times}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  times: { paddingTop: 0 },
});
