import { createReconciler } from './createReconciler';
import { openExactAlarmSettings, sendTestAlert, speakCallOut } from './deviceActions';
import {
  cancelReminder,
  clearReminders,
  deleteReminder,
  followArrivals,
  saveReminder,
} from './reminderActions';
import { dismissAlert, handleFixes, startTrip } from './tripActions';

/**
 * Returns the actions on reminders. `dependencies` is { adapters, store, i18n, isStorageLoaded }.
 * An action never rejects. It resolves to { status }: its own result or refusal, else "done", or
 * "failed" when an adapter or storage failed.
 */
export function createReminderService(dependencies) {
  const { reconcile, runExclusive, runTripUpdate } = createReconciler(dependencies);
  const context = { ...dependencies, runExclusive, runTripUpdate };

  function bindAction(action) {
    return async (argument) => {
      try {
        return (await action(context, argument)) ?? { status: 'done' };
      } catch (error) {
        return { status: 'failed', error };
      }
    };
  }

  return {
    reconcile,
    saveReminder: bindAction(saveReminder),
    cancelReminder: bindAction(cancelReminder),
    deleteReminder: bindAction(deleteReminder),
    clearReminders: bindAction(clearReminders),
    followArrivals: bindAction(followArrivals),
    startTrip: bindAction(startTrip),
    handleFixes: bindAction(handleFixes),
    dismissAlert: bindAction(dismissAlert),
    sendTestAlert: bindAction(sendTestAlert),
    speakCallOut: bindAction(speakCallOut),
    openExactAlarmSettings: bindAction(openExactAlarmSettings),
  };
}
