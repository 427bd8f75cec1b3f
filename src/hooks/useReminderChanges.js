import { useSetAtom } from 'jotai';

import { useRuntime } from './useRuntime';
import { toastAtom } from '../state/toast';

/** Returns `cancelReminder(id)` and `deleteReminder(id)`, which show their result in a toast. */
export function useReminderChanges() {
  const { reminders } = useRuntime();
  const setToast = useSetAtom(toastAtom);

  function showResult({ status }, successKey) {
    setToast({ messageKey: status === 'done' ? successKey : 'reminders.changeFailed' });
  }

  return {
    cancelReminder: async (id) =>
      showResult(await reminders.cancelReminder(id), 'reminders.cancelled'),
    deleteReminder: async (id) =>
      showResult(await reminders.deleteReminder(id), 'reminders.deleted'),
  };
}
