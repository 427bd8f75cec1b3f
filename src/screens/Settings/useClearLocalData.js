import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/useRuntime';
import { clearStoredAtoms } from '../../state/storedAtoms';
import { toastAtom } from '../../state/toast';

/** Returns `clearLocalData()`, which restores the state of a first launch. */
export function useClearLocalData() {
  const { reminders, store } = useRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return async function clearLocalData() {
    // Reminders go first, because they own notifications and location tracking.
    const { status } = await reminders.clearReminders();
    const storageResults = await clearStoredAtoms(store);
    queryClient.resetQueries();

    if (status === 'failed' || storageResults.includes(false)) {
      store.set(toastAtom, { messageKey: 'settings.clearData.failed' });
      return;
    }
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    store.set(toastAtom, { messageKey: 'settings.clearData.done' });
  };
}
