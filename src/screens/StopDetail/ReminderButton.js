import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getVisitParams } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';

const APPEARANCE_BY_TYPE = {
  arrival: { labelKey: 'stop.remindToLeave', icon: 'walk', variant: 'filled' },
  getoff: { labelKey: 'stop.remindToGetOff', icon: 'bell-ring-outline', variant: 'tonal' },
};

export function ReminderButton({ type, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { labelKey, icon, variant } = APPEARANCE_BY_TYPE[type];
  return (
    <Button
      label={t(labelKey)}
      icon={icon}
      variant={variant}
      onPress={() => navigation.navigate('ReminderSetup', { type, ...getVisitParams(visit) })}
    />
  );
}
