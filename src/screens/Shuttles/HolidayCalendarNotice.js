import { isTimetableExpired } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';

/** Public holidays come from the GTFS calendar, so after its end the day type can be wrong. */
export function HolidayCalendarNotice() {
  const { t } = useTranslation();
  const { timetables } = useNetwork();
  const isExpired = useClockValue((nowMs) => isTimetableExpired(timetables, nowMs));
  if (!isExpired) return null;
  return (
    <AppText variant="footnote" color="warning" isCentered>
      {t('shuttles.holidaysExpired')}
    </AppText>
  );
}
