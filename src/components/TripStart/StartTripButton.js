import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TripStartPrompt } from './TripStartPrompt';
import { useTripStart } from './useTripStart';
import { joinPhrases } from '../../locales/languages';
import { Button } from '../Button';

/** Starts a trip and opens Active Trip. `reminderTitle` ends its spoken label. */
export function StartTripButton({ reminderId, reminderTitle, ...buttonProps }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const tripStart = useTripStart({ onStarted: () => navigation.navigate('ActiveTrip') });
  return (
    <>
      <Button
        label={t('trip.start')}
        aria-label={joinPhrases(i18n, [t('trip.start'), reminderTitle])}
        icon="play"
        isCompact
        disabled={tripStart.status === 'pending'}
        onPress={() => tripStart.startTrip(reminderId)}
        {...buttonProps}
      />
      <TripStartPrompt tripStart={tripStart} />
    </>
  );
}
