import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrentHeadwayMinutes } from './routeStatus';
import { describeRoute } from '../../arrivals/arrivalText';
import { AppText } from '../../components/AppText';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';

// A longer name fits one line of a 390 pt bar only in smaller type.
const MAX_LARGE_NAME_LENGTH = 28;

/** The route's name, above its current headway and its full fare. */
export function RouteTitle({ visit, style }) {
  const { t, i18n } = useTranslation();
  const { timetables } = useNetwork();
  const { route } = visit;
  const name = useLocalize()(route, 'longName');
  const headwayMinutes = useClockValue((nowMs) =>
    getCurrentHeadwayMinutes(timetables, visit, nowMs)
  );
  const describeService = (headwayKey) =>
    headwayMinutes ? t(headwayKey, { count: headwayMinutes }) : t(`routeMap.modes.${route.mode}`);
  const fare = route.fare && t('routeMap.fare', { price: route.fare.price });
  const label = joinPhrases(i18n, [
    describeRoute(i18n, route),
    name,
    describeService('timetable.spoken.headway'),
    fare,
  ]);
  return (
    <View accessible role="heading" aria-label={label} style={style}>
      <AppText
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'footnote' : 'body'}
        weight="semibold">
        {name}
      </AppText>
      <AppText variant="footnote" color="onSurfaceVariant">
        {[describeService('timetable.headway'), fare].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
