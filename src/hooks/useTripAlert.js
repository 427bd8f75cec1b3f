import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useNetwork } from './useNetwork';
import { describeTripAlert } from '../reminders/reminderText';
import { getRide } from '../reminders/ride';
import { remindersAtom } from '../state/reminders';
import { tripAlertAtom } from '../state/trip';

/** Returns the undismissed alert as { kind, title, body, route, direction }, or null. */
export function useTripAlert() {
  const { i18n } = useTranslation();
  const network = useNetwork();
  const alert = useAtomValue(tripAlertAtom);
  const reminder = useAtomValue(remindersAtom).find(({ id }) => id === alert?.reminderId);
  const ride = reminder && getRide(network, reminder);
  if (!ride) return null;
  return {
    ...describeTripAlert({ i18n, network, reminder, alert }),
    kind: alert.kind,
    route: network.routesById.get(ride.direction.routeId),
    direction: ride.direction,
  };
}
