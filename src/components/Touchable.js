import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TARGET_SIZE } from '../styles/tokens';

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({ role = 'button', style, children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role={role} style={[styles.target, style]} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
