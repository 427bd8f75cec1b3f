import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { TripAlert } from './TripAlert';
import { TripProgress } from './TripProgress';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useTripAlert } from '../../hooks/useTripAlert';
import { tripProgressAtom } from '../../state/trip';

export function ActiveTripScreen({ navigation }) {
  const { t } = useTranslation();
  const alert = useTripAlert();
  const progress = useAtomValue(tripProgressAtom);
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
