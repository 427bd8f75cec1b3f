import { StyleSheet, View } from 'react-native';

import { MinibusScene } from './MinibusScene';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** An illustrated card for an empty or failed screen. `children` are its actions. */
export function EmptyState({ icon, title, description, children }) {
  return (
    <Card>
      <View style={styles.content}>
        <MinibusScene icon={icon} />
        <View style={styles.text}>
          <AppText variant="headline" isCentered>
            {title}
          </AppText>
          {Boolean(description) && (
            <AppText color="onSurfaceVariant" isCentered>
              {description}
            </AppText>
          )}
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  text: { width: '100%', maxWidth: 264, gap: SPACING.xs },
  actions: { minWidth: 180, maxWidth: '100%', gap: SPACING.sm },
});
