import { SHUTTLE_KINDS } from '@yau-lok/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShuttleTimetables } from './ShuttleTimetables';
import { ShuttlesSkeleton } from './ShuttlesSkeleton';
import { useShuttles } from '../../api/contentResources';
import { Button } from '../../components/Button';
import { ContentStatus } from '../../components/ContentStatus';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';

export function ShuttlesScreen({ navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('campus');
  const shuttles = useShuttles();
  const services = shuttles.records?.filter((service) => service.kind === kind);
  return (
    <Screen refreshControl={<PullToRefresh />}>
      <ScreenTitle>{t('shuttles.title')}</ScreenTitle>
      <SegmentedControl
        label={t('shuttles.kind')}
        options={SHUTTLE_KINDS.map((value) => ({ value, label: t(`shuttles.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <ServiceAlerts routeIds={[]} />
      <ContentStatus content={shuttles} keyPrefix="shuttles" skeleton={<ShuttlesSkeleton />} />
      {services?.length > 0 && <ShuttleTimetables services={services} />}
      {services?.length === 0 && (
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
      )}
    </Screen>
  );
}
