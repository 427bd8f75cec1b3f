import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getVisitParams } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';

export function ReminderButtons({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSetup = (type) =>
    navigation.navigate('ReminderSetup', { type, ...getVisitParams(visit) });
  return (
    <>
      <Button label={t('stop.remindToLeave')} icon="walk" onPress={() => openSetup('arrival')} />
      <Button
        label={t('stop.remindToGetOff')}
        icon="bell-ring-outline"
        variant="tonal"
        onPress={() => openSetup('getoff')}
      />
    </>
  );
}
