import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTimeLabel } from '../../arrivals/arrivalText';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { SourceBadge } from '../SourceBadge';

function TimeFigure({ time }) {
  const { t } = useTranslation();
  const isEstimated = time.source === 'estimated';
  const color = isEstimated ? 'onSurface' : 'onSurfaceVariant';
  if (time.kind === 'countdown') {
    return (
      <AppText variant="figure" color={color} isTabular style={styles.countdown}>
        {time.waitMinutes}
        <AppText isInline color={color}>
          {` ${t('common.minutesUnit')}`}
        </AppText>
      </AppText>
    );
  }
  const isArriving = time.kind === 'arriving';
  return (
    <AppText
      variant="title"
      color={isArriving && isEstimated ? 'primary' : color}
      style={styles.word}>
      {isArriving ? t('arrivals.arriving') : time.clockTime}
    </AppText>
  );
}

export function ArrivalTime({ visit, time, style }) {
  const { t, i18n } = useTranslation();
  return (
    <View accessible aria-label={getTimeLabel(i18n, visit, time)} style={style}>
      <TimeFigure time={time} />
      <SourceBadge source={time.source} />
      {time.isLastTrip && (
        <AppText variant="caption" color="warning">
          {t('arrivals.lastTrip')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // At large text, this is the only space before the next time.
  countdown: { paddingRight: SPACING.sm },
  // Puts the smaller text on the baseline of the figures beside it.
  word: { paddingTop: 5, paddingBottom: 4 },
});
