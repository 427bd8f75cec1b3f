import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isVisitBoardable } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { TimelineStop } from '../../components/Timeline/TimelineStop';
import { Touchable } from '../../components/Touchable';
import { TrafficBadge } from '../../components/TrafficBadge';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

export function StopHeading({ visit, trafficLevel, isFirst, isSelected, onPress }) {
  const { t, i18n } = useTranslation();
  const name = useLocalize()(visit.stop, 'name');
  const isLast = !isVisitBoardable(visit);
  const label = joinPhrases(i18n, [
    name,
    isLast && t('arrivals.endsHere'),
    trafficLevel !== 'unknown' && t(`arrivals.spokenTraffic.${trafficLevel}`),
  ]);
  return (
    <Touchable aria-label={label} accessibilityHint={t('home.opensStop')} onPress={onPress}>
      <TimelineStop route={visit.route} isFirst={isFirst} isLast={isLast}>
        <View style={styles.name}>
          <AppText
            variant={isSelected ? 'headline' : 'label'}
            weight={isSelected ? 'bold' : 'semibold'}>
            {name}
          </AppText>
          {isLast && (
            <AppText variant="footnote" color="onSurfaceVariant">
              {t('arrivals.endsHere')}
            </AppText>
          )}
        </View>
        <TrafficBadge level={trafficLevel} />
      </TimelineStop>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
