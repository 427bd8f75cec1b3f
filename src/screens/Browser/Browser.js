import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrowserBar } from './BrowserBar';
import { PageError } from './PageError';
import { PageProgress } from './PageProgress';
import { useSystemBack } from './useSystemBack';
import { useWebPage } from './useWebPage';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { useAdapters } from '../../hooks/useRuntime';
import { SPACING } from '../../styles/tokens';

// With the rider's consent, a page can open these in another app. Any other scheme is ignored.
const EXTERNAL_URL_PATTERN = /^(http|mailto|tel):/;

export function Browser({ link }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { WebView } = useAdapters().webView;
  const openExternalUrl = useOpenExternalUrl();
  const { page, goBack, reloadPage, webViewProps } = useWebPage(link.url);
  const [externalUrl, setExternalUrl] = useState(null);
  useSystemBack(page.canGoBack, goBack);

  function handleBlockedUrl(url) {
    if (EXTERNAL_URL_PATTERN.test(url)) setExternalUrl(url);
  }

  function confirmExternalUrl() {
    setExternalUrl(null);
    openExternalUrl(externalUrl);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <BrowserBar link={link} page={page} onGoBack={goBack} />
      {page.hasFailed ? (
        <PageError onRetry={reloadPage} />
      ) : (
        <View style={[styles.page, { borderColor: colors.outlineVariant }]}>
          <WebView {...webViewProps} onBlockedUrl={handleBlockedUrl} />
          <PageProgress progress={page.progress} />
        </View>
      )}
      <ScreenFooter>
        <Button
          label={t('links.openInBrowser')}
          icon="open-in-new"
          variant="tonal"
          isCompact
          onPress={() => openExternalUrl(page.url)}
        />
      </ScreenFooter>
      {externalUrl && (
        <Prompt
          title={t('links.external.title')}
          message={externalUrl}
          confirmLabel={t('links.external.confirm')}
          onConfirm={confirmExternalUrl}
          onCancel={() => setExternalUrl(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flex: 1, marginTop: SPACING.sm, borderTopWidth: 1 },
});
