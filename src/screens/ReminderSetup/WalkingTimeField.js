import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FormMessage } from './FormMessage';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SectionHeading } from '../../components/SectionHeading';
import { useAdapters } from '../../hooks/useRuntime';
import { isWalkMinutesValid, MAX_WALK_MINUTES, MIN_WALK_MINUTES } from '../../reminders/drafts';
import {
  FONT_FAMILY,
  MAX_SCALED_FONT_SIZE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../styles/tokens';

// One digit more than a valid value has, so that "100" is refused instead of cut to "10".
const MAX_LENGTH = 3;
const { fontSize, fontWeight } = TYPOGRAPHY.figure;

function StepButton(buttonProps) {
  const { colors } = useTheme();
  const backgroundColor = buttonProps.disabled ? colors.background : colors.primaryContainer;
  return (
    <IconButton
      color={buttonProps.disabled ? 'outline' : 'primary'}
      style={[styles.stepButton, { backgroundColor }]}
      {...buttonProps}
    />
  );
}

/** Returns the `onLayout` of a field that the keyboard and the footer would otherwise cover. */
function useScrollAboveKeyboard(scrollViewRef) {
  const offsetRef = useRef(0);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current.scrollTo({ y: offsetRef.current, animated: true })
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
  return ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.layout.y;
  };
}

export function WalkingTimeField({ text, isRefused, scrollViewRef, onChangeText }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { screenReader } = useAdapters();
  const handleLayout = useScrollAboveKeyboard(scrollViewRef);
  const minutes = Number(text);
  // The field is empty on the way to most values, so only Save refuses that.
  const hasError = isRefused || (text !== '' && !isWalkMinutesValid(minutes));

  function addMinutes(step) {
    const sum = Math.round(minutes || 0) + step;
    const count = Math.min(Math.max(sum, MIN_WALK_MINUTES), MAX_WALK_MINUTES);
    onChangeText(String(count));
    screenReader.announce(t('reminderSetup.spokenWalk', { count }));
  }

  return (
    <View style={styles.field} onLayout={handleLayout}>
      <SectionHeading>{t('reminderSetup.walkingTime')}</SectionHeading>
      <Card>
        <View style={styles.row}>
          <StepButton
            icon="minus"
            label={t('reminderSetup.decreaseWalk')}
            disabled={minutes === MIN_WALK_MINUTES}
            onPress={() => addMinutes(-1)}
          />
          <View style={styles.value}>
            <TextInput
              aria-label={t('reminderSetup.walkingMinutes')}
              value={text}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              maxLength={MAX_LENGTH}
              maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
              style={[
                styles.input,
                {
                  color: hasError ? colors.error : colors.onSurface,
                  backgroundColor: colors.background,
                },
              ]}
              onChangeText={onChangeText}
            />
            <AppText aria-hidden>{t('common.minutesUnit')}</AppText>
          </View>
          <StepButton
            icon="plus"
            label={t('reminderSetup.increaseWalk')}
            disabled={minutes === MAX_WALK_MINUTES}
            onPress={() => addMinutes(1)}
          />
        </View>
      </Card>
      {hasError && (
        <FormMessage
          tone="error"
          text={t('reminderSetup.walkingRange', { min: MIN_WALK_MINUTES, max: MAX_WALK_MINUTES })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  stepButton: { borderRadius: RADIUS.tile },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  input: {
    width: 84,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    borderRadius: RADIUS.tile,
    fontFamily: FONT_FAMILY,
    fontSize,
    fontWeight,
    textAlign: 'center',
  },
});
