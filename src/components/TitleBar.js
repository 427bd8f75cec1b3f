import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { PillBar } from './PillBar';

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
  title: { flex: 1 },
});
