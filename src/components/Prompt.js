import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SPACING } from '../styles/tokens';

/** Asks the rider to confirm one action. Render it to show it. */
export function Prompt({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="outlined" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
