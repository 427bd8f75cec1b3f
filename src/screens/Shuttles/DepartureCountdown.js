import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWaitMinutes, MAX_COUNTDOWN_MINUTES } from '../../arrivals/arrivalDisplay';
import { AppText } from '../../components/AppText';
import { useClockValue } from '../../hooks/useClockValue';

export function DepartureCountdown({ departureMs }) {
  const { t } = useTranslation();
  const waitMinutes = useClockValue((nowMs) => getWaitMinutes(departureMs, nowMs));
  if (waitMinutes > MAX_COUNTDOWN_MINUTES) return null;
  if (waitMinutes <= 0) {
    return (
      <View accessible>
        <AppText variant="title" color="primary">
          {t('shuttles.leaving')}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible aria-label={t('shuttles.countdown', { count: waitMinutes })}>
      <AppText variant="figure" color="primary" isTabular>
        {waitMinutes}
        <AppText isInline color="primary">
          {' '}
          {t('common.minutesUnit')}
        </AppText>
      </AppText>
    </View>
  );
}
