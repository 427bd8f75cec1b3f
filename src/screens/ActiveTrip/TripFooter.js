import { useTranslation } from 'react-i18next';

import { CancelTripButton } from './CancelTripButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TripStartPrompt } from '../../components/TripStart/TripStartPrompt';
import { useTripStart } from '../../components/TripStart/useTripStart';
import { useTripSignal } from '../../hooks/useTripSignal';
import { useAreNotificationsOff } from '../../reminders/useAreNotificationsOff';

const ICONS_BY_STATUS = {
  locating: 'crosshairs-gps',
  weak: 'crosshairs-question',
  offRoute: 'map-marker-path',
  unavailable: 'crosshairs-off',
  notificationsOff: 'bell-off',
};
const PERMISSION_STATUSES = ['unavailable', 'notificationsOff'];

function useTripStatus() {
  const signal = useTripSignal();
  const areNotificationsOff = useAreNotificationsOff();
  return areNotificationsOff && signal !== 'unavailable' ? 'notificationsOff' : signal;
}

/** Says why the alert is at risk, outside the scroll view so that large text cannot hide it. */
export function TripFooter({ reminderId, alightStopName }) {
  const { t } = useTranslation();
  const status = useTripStatus();
  // Starting the running trip again requests its missing permissions.
  const tripStart = useTripStart();
  return (
    <>
      {status !== 'good' && (
        <Banner
          icon={ICONS_BY_STATUS[status]}
          title={t(`trip.signals.${status}.title`)}
          description={t(`trip.signals.${status}.description`)}
          isFullBleed
        />
      )}
      <ScreenFooter>
        {PERMISSION_STATUSES.includes(status) && (
          <Button
            label={t(`trip.signals.${status}.action`)}
            onPress={() => tripStart.startTrip(reminderId)}
          />
        )}
        <CancelTripButton reminderId={reminderId} alightStopName={alightStopName} />
      </ScreenFooter>
      <TripStartPrompt tripStart={tripStart} />
    </>
  );
}
