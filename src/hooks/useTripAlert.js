import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useNetwork } from './useNetwork';
import { findReminder } from '../reminders/reminderLists';
import { describeTripAlert, isAlightStopNext } from '../reminders/reminderText';
import { getRide } from '../reminders/ride';
import { remindersAtom } from '../state/reminders';
import { tripAlertAtom, tripProgressAtom } from '../state/trip';

/** Returns the undismissed alert for display, or null. Its `body` follows the trip's progress. */
export function useTripAlert() {
  const { i18n } = useTranslation();
  const network = useNetwork();
  const alert = useAtomValue(tripAlertAtom);
  const progress = useAtomValue(tripProgressAtom);
  const reminder = findReminder(useAtomValue(remindersAtom), alert?.reminderId);
  const ride = reminder && getRide(network, reminder);
  if (!ride) return null;

  const { remainingStopCount, remainingMeters } = progress ?? alert;
  const currentAlert = { ...alert, remainingStopCount, remainingMeters };
  return {
    ...describeTripAlert({ i18n, network, reminder, alert: currentAlert }),
    kind: alert.kind,
    isStopNext: isAlightStopNext(currentAlert),
    route: network.routesById.get(ride.direction.routeId),
    direction: ride.direction,
  };
}
