import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PillBar } from '../../components/PillBar';
import { useLocalize } from '../../hooks/useLocalize';
import { SPACING } from '../../styles/tokens';

/** Back steps through the page's history before it closes the browser. */
export function BrowserBar({ link, page, onGoBack }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const closeBrowser = () => navigation.goBack();
  return (
    <PillBar>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={page.canGoBack ? onGoBack : closeBrowser}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="label">
          {localize(link, 'title')}
        </AppText>
        <AppText variant="footnote" color="onSurfaceVariant">
          {new URL(page.url).hostname}
        </AppText>
      </View>
      {page.canGoBack && (
        <IconButton icon="close" label={t('common.close')} onPress={closeBrowser} />
      )}
    </PillBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingRight: SPACING.sm },
});
