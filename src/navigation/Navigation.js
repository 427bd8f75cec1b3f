import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { RootStack } from './RootStack';
import { LINKING } from './linking';

function createNavigationTheme({ dark, colors }) {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function Navigation() {
  const paperTheme = useTheme();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  return (
    <NavigationContainer theme={theme} linking={LINKING}>
      <RootStack />
    </NavigationContainer>
  );
}
