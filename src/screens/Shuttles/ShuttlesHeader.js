import { SHUTTLE_KINDS } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';

import { ShuttlesSkeleton } from './ShuttlesSkeleton';
import { ContentStatus } from '../../components/ContentStatus';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';

/** `shuttles` is the result of useShuttles. */
export function ShuttlesHeader({ shuttles, kind, onChangeKind }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenTitle>{t('shuttles.title')}</ScreenTitle>
      <SegmentedControl
        label={t('shuttles.kind')}
        options={SHUTTLE_KINDS.map((value) => ({ value, label: t(`shuttles.kinds.${value}`) }))}
        value={kind}
        onChange={onChangeKind}
      />
      <ServiceAlerts routeIds={[]} />
      <ContentStatus content={shuttles} keyPrefix="shuttles" skeleton={<ShuttlesSkeleton />} />
    </>
  );
}
