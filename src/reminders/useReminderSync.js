import { useQueries } from '@tanstack/react-query';
import { SECOND_MS } from '@yau-lok/domain';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isScheduledArrival } from './reminderLists';
import { useApi } from '../api/ApiProvider';
import { getStopArrivalsPath } from '../api/liveResources';
import { arrivalsSchema } from '../api/schemas/live';
import { getLiveQueryOptions } from '../api/useLiveFeed';
import { useRuntime } from '../hooks/useRuntime';
import { clockOffsetAtom } from '../state/clock';
import { remindersAtom } from '../state/reminders';

const RECONCILE_INTERVAL_MS = 5 * SECOND_MS;

// While a request is running, retrying or paused, cached data can be older than a reminder's target.
function combineArrivals(results) {
  return results.flatMap(({ data = [], fetchStatus }) => (fetchStatus === 'idle' ? data : []));
}

function useTargetArrivals() {
  const api = useApi();
  const scheduledReminders = useAtomValue(remindersAtom).filter(isScheduledArrival);
  const stopIds = new Set(scheduledReminders.map(({ boardStopId }) => boardStopId));
  return useQueries({
    queries: [...stopIds].map((stopId) =>
      getLiveQueryOptions(api, getStopArrivalsPath(stopId), arrivalsSchema)
    ),
    combine: combineArrivals,
  });
}

/** Keeps reminders in step with live arrivals, the clock and the language, on every screen. */
export function useReminderSync() {
  const { reminders, store, i18n } = useRuntime();
  const arrivals = useTargetArrivals();

  useEffect(() => {
    if (arrivals.length > 0) reminders.followArrivals(arrivals);
  }, [arrivals, reminders]);

  useEffect(() => {
    const reconcile = () => reminders.reconcile();
    const forceReconcile = () => reminders.reconcile({ isForced: true });
    forceReconcile();
    const interval = setInterval(reconcile, RECONCILE_INTERVAL_MS);
    const unsubscribeFromClock = store.sub(clockOffsetAtom, reconcile);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') forceReconcile();
    });
    i18n.on('languageChanged', forceReconcile);
    return () => {
      clearInterval(interval);
      unsubscribeFromClock();
      appStateSubscription.remove();
      i18n.off('languageChanged', forceReconcile);
    };
  }, [i18n, reminders, store]);
}
