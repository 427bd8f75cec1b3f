import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useNetwork } from './useNetwork';
import { joinPhrases } from '../locales/languages';
import { findReminder } from '../reminders/reminderLists';
import { describeTripAlert } from '../reminders/reminderText';
import { getRide } from '../reminders/ride';
import { remindersAtom } from '../state/reminders';
import { tripAlertAtom, tripProgressAtom } from '../state/trip';

/**
 * Returns the undismissed alert for display, or null. Its `body` follows the trip's progress,
 * while its `announcement` keeps the text with which the alert was given.
 */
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
  const givenText = describeTripAlert({ i18n, network, reminder, alert });
  return {
    ...describeTripAlert({ i18n, network, reminder, alert: currentAlert }),
    announcement: joinPhrases(i18n, [givenText.title, givenText.body]),
    kind: alert.kind,
    isStopNext: alert.kind !== 'getReady' || remainingStopCount === 1,
    route: network.routesById.get(ride.direction.routeId),
    direction: ride.direction,
  };
}
