import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { StopRow } from '../../components/StopRow';
import { useNetwork } from '../../hooks/useNetwork';

export function CampusStops({ excludedStopIds }) {
  const { t } = useTranslation();
  const stops = useNetwork().stops.filter(
    (stop) => stop.isCampus && !excludedStopIds.includes(stop.id)
  );
  if (stops.length === 0) return null;
  return (
    <>
      <SectionHeading isProminent>{t('home.campusStops')}</SectionHeading>
      <Card>
        {stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} />
        ))}
      </Card>
    </>
  );
}
