import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { AppText } from '../../components/AppText';
import { useAdapters } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../styles/tokens';

export function AppIdentity() {
  const { t } = useTranslation();
  const { version } = useAdapters().appInfo;
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <AppText variant="figure" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText variant="footnote" color="onSurfaceVariant" isCentered selectable>
        {t('about.version', { version })}
      </AppText>
      <AppText isCentered style={styles.summary}>
        {t('about.summary')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: SPACING.md },
  icon: { width: 80, height: 80, marginBottom: SPACING.md, borderRadius: RADIUS.card },
  summary: { marginTop: SPACING.md },
});
