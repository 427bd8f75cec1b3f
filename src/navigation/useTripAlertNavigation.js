import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { tripAlertAtom } from '../state/trip';

/** Opens Active Trip once for each get-off alert, including one given while the app was closed. */
export function useTripAlertNavigation() {
  const navigation = useNavigation();
  const alert = useAtomValue(tripAlertAtom);
  const alertKey = alert && `${alert.reminderId}:${alert.kind}`;
  useEffect(() => {
    if (alertKey) navigation.navigate('ActiveTrip', undefined, { pop: true });
  }, [alertKey, navigation]);
}
