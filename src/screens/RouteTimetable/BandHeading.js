import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

/** A period and its headway. `band` is a row of listDepartureRows. */
export function BandHeading({ band: { status, headwayMinutes, departures, isExpanded }, onPress }) {
  const { t, i18n } = useTranslation();
  const isPast = status === 'past';
  const isSingle = departures.length === 1;
  const period = { from: departures[0].clockTime, to: departures.at(-1).clockTime };
  const describePeriod = (periodKey) => (isSingle ? period.from : t(periodKey, period));
  const describeFrequency = (headwayKey) =>
    headwayMinutes && !isSingle
      ? t(headwayKey, { count: headwayMinutes })
      : t('timetable.departureCount', { count: departures.length });

  return (
    <Touchable
      aria-label={joinPhrases(i18n, [
        describePeriod('timetable.spoken.period'),
        describeFrequency('timetable.spoken.headway'),
      ])}
      aria-expanded={isExpanded}
      style={styles.heading}
      onPress={onPress}>
      <View style={styles.text}>
        <AppText
          variant="label"
          weight={isPast ? 'regular' : 'semibold'}
          color={isPast ? 'onSurfaceVariant' : 'onSurface'}
          isTabular>
          {describePeriod('timetable.period')}
        </AppText>
        <AppText color="onSurfaceVariant">{describeFrequency('timetable.headway')}</AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
    </Touchable>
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
});
