import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TripAlert } from './TripAlert';
import { TripProgress } from './TripProgress';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useTripAlert } from '../../hooks/useTripAlert';
import { toastAtom } from '../../state/toast';
import { tripProgressAtom } from '../../state/trip';

// A rider who gets off with the phone locked never dismisses the final alert, so it expires.
function useCloseOnTripEnd(hasTrip) {
  const navigation = useNavigation();
  const setToast = useSetAtom(toastAtom);
  const [hadTrip] = useState(hasTrip);
  const shouldClose = useIsFocused() && hadTrip && !hasTrip;
  useEffect(() => {
    if (!shouldClose) return;
    navigation.goBack();
    setToast({ messageKey: 'trip.ended' });
  }, [navigation, setToast, shouldClose]);
}

export function ActiveTripScreen({ navigation }) {
  const { t } = useTranslation();
  const alert = useTripAlert();
  const progress = useAtomValue(tripProgressAtom);
  useCloseOnTripEnd(Boolean(alert || progress));
  if (alert) return <TripAlert alert={alert} />;
  if (progress) return <TripProgress progress={progress} />;
  return (
    <Screen header={<TitleBar title={t('trip.title')} />}>
      <EmptyState icon="bell-off" title={t('trip.none')} description={t('trip.noneDescription')}>
        <Button
          label={t('trip.viewReminders')}
          variant="tonal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Reminders' })}
        />
      </EmptyState>
    </Screen>
  );
}
