import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteResult } from './RouteResult';
import { StopSection } from './StopSection';
import { searchNetwork } from './searchNetwork';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useNetwork } from '../../hooks/useNetwork';
import { useAdapters } from '../../hooks/useRuntime';

const MAX_LISTED_STOPS = 60;
// Announcing at each key press would interrupt the screen reader's echo of the keys.
const ANNOUNCEMENT_DELAY_MS = 1000;

export function SearchResults({ query }) {
  const { t } = useTranslation();
  const { screenReader } = useAdapters();
  const { routes, stops } = searchNetwork(useNetwork(), query);
  const count = routes.length + stops.length;
  const summary = count > 0 ? t('search.resultCount', { count }) : t('search.noResults');

  useEffect(() => {
    const timeout = setTimeout(() => screenReader.announce(summary), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [screenReader, query, summary]);

  if (count === 0) {
    return (
      <EmptyState icon="magnify" title={summary} description={t('search.noResultsDescription')} />
    );
  }
  return (
    <>
      {routes.length > 0 && (
        <>
          <SectionHeading>{t('search.routes')}</SectionHeading>
          <Card>
            {routes.map((route) => (
              <RouteResult key={route.id} route={route} />
            ))}
          </Card>
        </>
      )}
      <StopSection title={t('routeMap.stops')} stops={stops.slice(0, MAX_LISTED_STOPS)} />
      {stops.length > MAX_LISTED_STOPS && (
        <AppText variant="footnote" color="onSurfaceVariant" isCentered>
          {t('search.moreResults')}
        </AppText>
      )}
    </>
  );
}
