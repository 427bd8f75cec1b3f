import { useNavigation } from '@react-navigation/native';
import Color from 'color';
import { useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

import { DirectionButton } from './DirectionButton';
import { HANDLE_OVERHANG, PanelHandle } from './PanelHandle';
import { DirectionToggle } from '../../components/DirectionToggle';
import { useAdapters } from '../../hooks/useRuntime';
import { MAP_OVERLAY_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';

const MIN_SWIPE_DISTANCE = 16;
const TRACK_DARKEN_RATIO = 0.22;

function getTogglePalette({ color, textColor }) {
  const track = Color(color).darken(TRACK_DARKEN_RATIO).hex();
  return { track, thumb: textColor, label: textColor, selectedLabel: color };
}

function createSwipeHandlers(setIsExpanded) {
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > MIN_SWIPE_DISTANCE,
    onPanResponderGrant: (_, { vy }) => setIsExpanded(vy < 0),
  }).panHandlers;
}

export function PanelHeader({ visit, layout: { isCondensed, isExpanded, setIsExpanded } }) {
  const navigation = useNavigation();
  const hasHandle = useAdapters().map.isAvailable();
  const swipeHandlers = useMemo(() => createSwipeHandlers(setIsExpanded), [setIsExpanded]);
  const DirectionControl = isCondensed ? DirectionButton : DirectionToggle;
  const { route } = visit;
  return (
    <View style={hasHandle && styles.overhang} {...swipeHandlers}>
      <View
        style={[styles.header, hasHandle && styles.belowHandle, { backgroundColor: route.color }]}>
        <DirectionControl
          visit={visit}
          palette={getTogglePalette(route)}
          onChange={(directionId) => navigation.setParams({ directionId })}
        />
      </View>
      {hasHandle && (
        <PanelHandle
          color={route.textColor}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overhang: { paddingTop: HANDLE_OVERHANG, pointerEvents: 'box-none' },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
  belowHandle: { paddingTop: MIN_TARGET_SIZE - HANDLE_OVERHANG },
});
