import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../styles/tokens';

const ICONS_BY_TAB = {
  Home: { selected: 'map-marker-radius', unselected: 'map-marker-radius-outline' },
  Reminders: { selected: 'bell', unselected: 'bell-outline' },
  Shuttles: { selected: 'bus-clock', unselected: 'bus-clock' },
  More: { selected: 'dots-horizontal-circle', unselected: 'dots-horizontal-circle-outline' },
};

function Tab({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  // Four labels cannot grow within 320 pt. As in system tab bars, a long press shows them large.
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}>
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon name={ICONS_BY_TAB[name][isSelected ? 'selected' : 'unselected']} color={color} />
      </View>
      <AppText variant="caption" color={color} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <TabList
      testID="tab-bar"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
