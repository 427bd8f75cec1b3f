import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertTitle } from './AlertTitle';
import { StopRequestCard } from './StopRequestCard';
import { TripHeader } from './TripHeader';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useRuntime } from '../../hooks/useRuntime';
import { COMPACT_WINDOW_WIDTH, SPACING } from '../../styles/tokens';

const ICONS_BY_KIND = {
  getReady: 'bell-ring',
  arriving: 'map-marker-check',
  passed: 'map-marker-alert',
};

/** `alert` is the result of useTripAlert. */
export function TripAlert({ alert }) {
  const { kind, title, body, isStopNext, route, direction } = alert;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { reminders } = useRuntime();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A small screen gives the space of the route's title and the icon to the stop request.
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;

  function dismissAlert() {
    const hasTripEnded = kind !== 'getReady';
    if (hasTripEnded) navigation.goBack();
    reminders.dismissAlert();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.alert }]}>
      <TripHeader
        route={route}
        direction={direction}
        color={colors.onAlert}
        isTitleHidden={isCompact}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.message}>
          {!isCompact && <Icon name={ICONS_BY_KIND[kind]} size={80} color="onAlert" />}
          <AlertTitle title={title} />
          <AppText variant="headline" weight="regular" color="onAlert" isCentered>
            {body}
          </AppText>
        </View>
        <StopRequestCard mode={route.mode} isStopNext={isStopNext} />
      </ScrollView>
      <Button
        label={t('common.done')}
        variant="alert"
        style={[styles.button, { marginBottom: Math.max(insets.bottom, SPACING.md) }]}
        onPress={dismissAlert}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  message: { alignItems: 'center', gap: SPACING.md },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
