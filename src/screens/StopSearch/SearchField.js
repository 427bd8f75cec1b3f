import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { PillBar } from '../../components/PillBar';
import {
  FONT_FAMILY,
  MAX_SCALED_FONT_SIZE,
  MIN_TARGET_SIZE,
  TYPOGRAPHY,
} from '../../styles/tokens';

const MAX_QUERY_LENGTH = 100;
const { fontSize } = TYPOGRAPHY.headline;

export function SearchField({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <PillBar>
      <BackButton />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
        style={[styles.input, { fontSize, color: colors.onSurface }]}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="onSurfaceVariant"
          label={t('search.clear')}
          onPress={clearText}
        />
      )}
    </PillBar>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, padding: 0, fontFamily: FONT_FAMILY },
});
