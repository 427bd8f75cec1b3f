import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTimeLabel } from '../../arrivals/arrivalText';
import { AppText } from '../AppText';
import { SourceBadge } from '../SourceBadge';

export function ArrivalTime({ visit, time, style }) {
  const { t, i18n } = useTranslation();
  const isEstimated = time.source === 'estimated';
  const color = isEstimated ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View accessible aria-label={getTimeLabel(i18n, visit, time)} style={style}>
      <AppText variant="figure" color={color} isTabular>
        {time.kind === 'countdown' && (
          <>
            {time.waitMinutes}
            <AppText isInline color={color}>
              {' '}
              {t('common.minutesUnit')}
            </AppText>
          </>
        )}
        {time.kind === 'arriving' && (
          <AppText isInline variant="title" color={isEstimated ? 'primary' : color}>
            {t('arrivals.arriving')}
          </AppText>
        )}
        {time.kind === 'clock' && (
          <AppText isInline variant="title" color={color}>
            {time.clockTime}
          </AppText>
        )}
      </AppText>
      <SourceBadge source={time.source} />
      {time.isLastTrip && (
        <AppText variant="caption" color="warning">
          {t('arrivals.lastTrip')}
        </AppText>
      )}
    </View>
  );
}
