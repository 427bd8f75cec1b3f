import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BarFrame } from './BarFrame';
import { BarText } from './BarText';
import { OpenTripBar } from './OpenTripBar';
import { startableReminderAtom, tripBarKindAtom } from './tripBarState';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { useTripAlert } from '../../hooks/useTripAlert';
import { useTripSignal } from '../../hooks/useTripSignal';
import { formatDistance } from '../../reminders/reminderText';
import { tripProgressAtom } from '../../state/trip';
import { COMPACT_WINDOW_WIDTH } from '../../styles/tokens';
import { Icon } from '../Icon';
import { RouteBadge } from '../RouteBadge';
import { StartTripButton } from '../TripStart/StartTripButton';

function useRideSummary({ routeId, alightStopId }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { routesById, stopsById } = useNetwork();
  const stopName = localize(stopsById.get(alightStopId), 'name');
  return { route: routesById.get(routeId), title: t('reminders.getOffAt', { stop: stopName }) };
}

function StartBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const reminder = useAtomValue(startableReminderAtom);
  const { route, title } = useRideSummary(reminder);
  return (
    <BarFrame backgroundColor={colors.primaryContainer}>
      {!isCompact && <RouteBadge route={route} />}
      <BarText accessible title={title} description={t('trip.startHint')} />
      <StartTripButton reminderId={reminder.id} reminderTitle={title} />
    </BarFrame>
  );
}

function ProgressBar() {
  const { t, i18n } = useTranslation();
  const { reminder, remainingStopCount: count, remainingMeters } = useAtomValue(tripProgressAtom);
  const { route, title } = useRideSummary(reminder);
  const signal = useTripSignal();
  const description =
    signal === 'good'
      ? `${t('trip.remainingStops', { count })} · ${formatDistance(i18n, remainingMeters)}`
      : t(`trip.signals.${signal}.title`);
  return (
    <OpenTripBar
      leading={<RouteBadge route={{ ...route, color: route.textColor, textColor: route.color }} />}
      title={title}
      description={description}
      color={route.textColor}
      backgroundColor={route.color}
    />
  );
}

function AlertBar() {
  const { colors } = useTheme();
  const alert = useTripAlert();
  if (!alert) return null;
  return (
    <OpenTripBar
      leading={<Icon name="bell-ring" size={32} color="onAlert" />}
      title={alert.title}
      description={alert.body}
      color="onAlert"
      backgroundColor={colors.alert}
    />
  );
}

const BARS_BY_KIND = { alert: AlertBar, progress: ProgressBar, start: StartBar };

export function TripBar() {
  const Bar = BARS_BY_KIND[useAtomValue(tripBarKindAtom)];
  return Bar ? <Bar /> : null;
}
