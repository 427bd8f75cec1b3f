import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDescribeDay } from './useDescribeDay';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';

/** Says that nothing runs on `date`, or that no timetable is published for any date. */
export function NoShuttles({ isPublished, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeDay = useDescribeDay();
  if (isPublished) {
    return (
      <EmptyState
        icon="calendar-remove"
        title={t('shuttles.noService.title', { day: describeDay(date) })}
        description={t('shuttles.noService.description')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank"
      title={t('shuttles.unpublished.title')}
      description={t('shuttles.unpublished.description')}>
      <Button
        label={t('links.title')}
        variant="tonal"
        onPress={() => navigation.navigate('More')}
      />
    </EmptyState>
  );
}
