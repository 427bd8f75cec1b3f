import { useTranslation } from 'react-i18next';

import { LinkCard } from './LinkCard';
import { LinksSkeleton } from './LinksSkeleton';
import { useLinks } from '../../api/contentResources';
import { ContentStatus } from '../../components/ContentStatus';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const links = useLinks();
  const sortedLinks = [...(links.records ?? [])].sort(
    (first, second) => first.order - second.order
  );
  return (
    <Screen refreshControl={<PullToRefresh />}>
      <ScreenTitle>{t('links.title')}</ScreenTitle>
      <ContentStatus content={links} keyPrefix="links" skeleton={<LinksSkeleton />} />
      {links.records?.length === 0 && (
        <EmptyState
          icon="link-variant"
          title={t('links.unpublished.title')}
          description={t('links.unpublished.description')}
        />
      )}
      {sortedLinks.map((link) => (
        <LinkCard
          key={link.id}
          link={link}
          onPress={() => navigation.navigate('Browser', { linkId: link.id })}
        />
      ))}
    </Screen>
  );
}
