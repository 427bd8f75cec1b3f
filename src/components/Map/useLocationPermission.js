import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../hooks/useRuntime';

/** Never prompts. Reads the permission again when the screen or the app returns to the front. */
export function useLocationPermission() {
  const { location } = useAdapters();
  return useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    retry: false,
    subscribed: useIsFocused(),
  }).data;
}
