import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** For content above a bar that already keeps clear of the home bar. */
export function WithoutBottomInset({ isEnabled = true, children }) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={isEnabled ? remainingInsets : insets}>
      {children}
    </SafeAreaInsetsContext>
  );
}
