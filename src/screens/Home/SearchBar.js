import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PillBar } from '../../components/PillBar';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../styles/tokens';

export function SearchBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <PillBar isFloating>
      <Touchable
        aria-label={t('home.findStop')}
        style={styles.search}
        onPress={() => navigation.navigate('StopSearch')}>
        <View style={[styles.logo, { backgroundColor: colors.brand }]}>
          <Icon name="van-passenger" color="onBrand" />
        </View>
        <AppText variant="headline" weight="regular" color="onSurfaceVariant">
          {t('home.findStop')}
        </AppText>
      </Touchable>
      <IconButton
        icon="cog"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </PillBar>
  );
}

const styles = StyleSheet.create({
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.panel,
  },
  logo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
