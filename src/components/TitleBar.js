import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { PillBar } from './PillBar';
import { SPACING } from '../styles/tokens';

export function TitleBar({ title, action }) {
  return (
    <PillBar>
      <BackButton />
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {action}
    </PillBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingRight: SPACING.sm },
});
