import { useEffect } from 'react';

import { findReminder } from './reminderLists';
import { useRuntime } from '../hooks/useRuntime';
import { reminderStateAtom } from '../state/trip';

function openReminder(navigation, { reminders, trip, alert }, id) {
  const reminder = findReminder(reminders, id);
  if (reminder?.type === 'arrival') {
    const { boardStopId, routeId, directionId } = reminder;
    navigation.navigate('StopDetail', { stopId: boardStopId, routeId, directionId });
  } else if (trip?.reminderId === id || alert?.reminderId === id) {
    navigation.navigate('ActiveTrip', undefined, { pop: true });
  } else if (reminder) {
    navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
  }
}

/** Opens the stop or the trip of a tapped notification, including one that launched the app. */
export function useNotificationTaps(navigationRef, isNavigationReady) {
  const { adapters, store } = useRuntime();
  useEffect(() => {
    if (!isNavigationReady) return;
    return adapters.notifications.subscribeToTaps((id) =>
      openReminder(navigationRef, store.get(reminderStateAtom), id)
    );
  }, [adapters, isNavigationReady, navigationRef, store]);
}
