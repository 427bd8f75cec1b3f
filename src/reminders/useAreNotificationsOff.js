import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../hooks/useRuntime';

/** Never prompts. Reads the permission again when the screen or the app regains focus. */
export function useAreNotificationsOff() {
  const { notifications } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.permission(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    subscribed: useIsFocused(),
  });
  return permission !== undefined && permission !== 'granted';
}
