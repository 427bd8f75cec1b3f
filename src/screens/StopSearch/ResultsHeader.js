import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteResult } from './RouteResult';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useAdapters } from '../../hooks/useRuntime';

// Announcing at each key press would interrupt the screen reader's echo of the keys.
const ANNOUNCEMENT_DELAY_MS = 1000;

/** Announces the number of results, and shows what precedes the list of matching stops. */
export function ResultsHeader({ query, results: { routes, stops } }) {
  const { t } = useTranslation();
  const { screenReader } = useAdapters();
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
      {stops.length > 0 && <SectionHeading>{t('search.stops')}</SectionHeading>}
    </>
  );
}
