import { addCalendarDays } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../locales/dates';

/** Returns `describeDay(date)`, which gives "today", "tomorrow" or "on Monday 18 January". */
export function useDescribeDay() {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return function describeDay(date) {
    if (date === today) return t('shuttles.days.today');
    if (date === addCalendarDays(today, 1)) return t('shuttles.days.tomorrow');
    return t('shuttles.days.later', { date: formatDate(i18n, date, 'withWeekday') });
  };
}
