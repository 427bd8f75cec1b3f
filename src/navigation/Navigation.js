import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { RootStack } from './RootStack';
import { LINKING } from './linking';
import { useNotificationTaps } from '../reminders/useNotificationTaps';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

function createNavigationTheme({ dark, colors }) {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** After a crash, `ignoresLaunchLink` keeps the link from reopening the screen that failed. */
export function Navigation({ ignoresLaunchLink }) {
  const paperTheme = useTheme();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={ignoresLaunchLink ? HOME_STATE : undefined}
      linking={LINKING}
      onReady={() => setIsReady(true)}>
      <RootStack />
    </NavigationContainer>
  );
}
