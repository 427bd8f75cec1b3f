import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useIsTimetableExpired } from '../../hooks/useIsTimetableExpired';

/** Public holidays come from the GTFS calendar, so after its end the day type can be wrong. */
export function HolidayCalendarNotice() {
  const { t } = useTranslation();
  const isExpired = useIsTimetableExpired();
  if (!isExpired) return null;
  return (
    <AppText variant="footnote" color="warning" isCentered>
      {t('shuttles.holidaysExpired')}
    </AppText>
  );
}
