import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { getBannerStatus } from '../arrivals/bannerStatus';
import { useClockValue } from '../hooks/useClockValue';
import { useIsTimetableExpired } from '../hooks/useIsTimetableExpired';
import { useNetwork } from '../hooks/useNetwork';

const ICONS_BY_STATUS = {
  offline: 'cloud-off-outline',
  unavailable: 'access-point-off',
  outdated: 'clock-alert-outline',
  timetableExpired: 'calendar-alert',
};

/** Says why the times of an arrivals `feed` are not live. Shows nothing when they are. */
export function StatusBanner({ feed, isFullBleed }) {
  const { t } = useTranslation();
  const { timetables } = useNetwork();
  const status = useClockValue((nowMs) => getBannerStatus(feed, timetables, nowMs));
  const hasNoTimes = useIsTimetableExpired() && feed.status !== 'live';
  if (!status) return null;
  return (
    <Banner
      icon={ICONS_BY_STATUS[status]}
      title={t(`arrivals.banners.${status}.title`)}
      description={hasNoTimes ? null : t(`arrivals.banners.${status}.description`)}
      isFullBleed={isFullBleed}
    />
  );
}
