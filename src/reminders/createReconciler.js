import { applyTransition } from './applyTransition';
import { expireTrips } from './expireTrips';
import { reconcileNotifications } from './reconcileNotifications';
import { reconcileTracking } from './reconcileTracking';
import { prunePastReminders } from './transitions';
import { getNowMs } from '../state/clock';
import { networkAtom } from '../state/network';

/** Serialises all changes to the reminders, and keeps the device in step with them. */
export function createReconciler(context) {
  const { store } = context;
  let queue = Promise.resolve();

  function enqueueTask(task) {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  function applyExpiry() {
    return applyTransition(store, (state) =>
      prunePastReminders(expireTrips(state, store.get(networkAtom), getNowMs(store)))
    );
  }

  // Never rejects. The next reconciliation finds the same difference and retries what failed.
  async function reconcileState({ isForced = false } = {}) {
    await applyExpiry();
    await Promise.allSettled([
      reconcileNotifications(context, isForced),
      reconcileTracking(context, isForced),
    ]);
  }

  return {
    /**
     * `isForced` also repeats the requests that the system lists as active. Android keeps listing
     * alarms and location tasks after a force stop has removed them, and an alarm becomes exact
     * only when it is scheduled again after the rider allows exact alarms.
     */
    reconcile: (options) => enqueueTask(() => reconcileState(options)),

    /** Runs `task` alone on current state, then reconciles the device with what it changed. */
    runExclusive: (task) =>
      enqueueTask(async () => {
        await reconcileState();
        try {
          const result = await task();
          await reconcileState();
          return result;
        } catch (error) {
          // The task can have replaced a notification and then failed to store the change.
          await reconcileState({ isForced: true });
          throw error;
        }
      }),

    /** Like runExclusive, without querying the scheduler: a trip can be updated once a second. */
    runTripUpdate: (task) =>
      enqueueTask(async () => {
        await applyExpiry();
        await task().finally(() => reconcileTracking(context, false));
      }),
  };
}
