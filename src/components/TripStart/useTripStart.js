import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { toastAtom } from '../../state/toast';
import { tripAtom } from '../../state/trip';
import { isPermissionRefusal } from '../PermissionPrompt';

/**
 * Starts the trip of a saved get-off reminder. Render TripStartPrompt with the result, for the
 * refusals that the rider can resolve. An attempt ends in `onStarted` or `onAborted`.
 */
export function useTripStart({ onStarted, onAborted } = {}) {
  const { reminders, store } = useRuntime();
  const [attempt, setAttempt] = useState(null);

  function abortStart() {
    setAttempt(null);
    onAborted?.();
  }

  async function startTrip(reminderId) {
    setAttempt({ reminderId, status: 'pending' });
    const { status } = await reminders.startTrip(reminderId);
    if (status === 'started') {
      setAttempt(null);
      onStarted?.();
    } else if (status === 'tripInProgress' || isPermissionRefusal(status)) {
      setAttempt({ reminderId, status });
    } else {
      abortStart();
      store.set(toastAtom, { messageKey: `trip.startErrors.${status}` });
    }
  }

  function retryStart() {
    return startTrip(attempt.reminderId);
  }

  async function replaceCurrentTrip() {
    setAttempt({ ...attempt, status: 'pending' });
    // The current trip can end while the prompt is open.
    const currentTrip = store.get(tripAtom);
    if (currentTrip) await reminders.cancelReminder(currentTrip.reminderId);
    await retryStart();
  }

  return { status: attempt?.status, startTrip, retryStart, replaceCurrentTrip, abortStart };
}
