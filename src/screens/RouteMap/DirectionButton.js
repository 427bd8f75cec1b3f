import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDirection } from '../../arrivals/arrivalText';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../styles/tokens';

/** Names one direction and switches to the next, where two names do not fit side by side. */
export function DirectionButton({ visit: { route, direction }, palette, onChange }) {
  const { t, i18n } = useTranslation();
  const { directions } = route;
  const nextDirection = directions[(directions.indexOf(direction) + 1) % directions.length];
  return (
    <Touchable
      aria-label={describeDirection(i18n, direction)}
      accessibilityHint={t('routeMap.switchesDirection')}
      style={[styles.button, { backgroundColor: palette.thumb }]}
      onPress={() => onChange(nextDirection.id)}>
      <AppText weight="semibold" color={palette.selectedLabel}>
        {describeDirection(i18n, direction)}
      </AppText>
      <Icon name="swap-horizontal" color={palette.selectedLabel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
  },
});
