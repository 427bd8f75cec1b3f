import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';

import { Tabs } from './Tabs';
import { TripBarLayout } from '../components/TripBar/TripBarLayout';
import { useScreenViewListeners } from '../diagnostics/useScreenViewListeners';
import { AboutScreen } from '../screens/About/AboutScreen';
import { ActiveTripScreen } from '../screens/ActiveTrip/ActiveTripScreen';
import { BrowserScreen } from '../screens/Browser/BrowserScreen';
import { ReminderSetupScreen } from '../screens/ReminderSetup/ReminderSetupScreen';
import { RouteMapScreen } from '../screens/RouteMap/RouteMapScreen';
import { RouteTimetableScreen } from '../screens/RouteTimetable/RouteTimetableScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StopDetailScreen } from '../screens/StopDetail/StopDetailScreen';
import { StopSearchScreen } from '../screens/StopSearch/StopSearchScreen';
import { isReduceMotionOnAtom } from '../state/device';

const Stack = createNativeStackNavigator();

export function RootStack() {
  const screenListeners = useScreenViewListeners();
  const isReduceMotionOn = useAtomValue(isReduceMotionOnAtom);
  const getAnimation = (animation) => (isReduceMotionOn ? 'none' : animation);
  return (
    <Stack.Navigator
      screenListeners={screenListeners}
      screenOptions={{ headerShown: false, animation: getAnimation('default') }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ReminderSetup" component={ReminderSetupScreen} />
      <Stack.Screen
        name="ActiveTrip"
        component={ActiveTripScreen}
        options={{ animation: getAnimation('slide_from_bottom') }}
      />
      <Stack.Group screenLayout={({ children }) => <TripBarLayout>{children}</TripBarLayout>}>
        <Stack.Screen name="StopSearch" component={StopSearchScreen} />
        <Stack.Screen name="StopDetail" component={StopDetailScreen} />
        <Stack.Screen
          name="RouteMap"
          component={RouteMapScreen}
          // From iOS 26, a swipe anywhere goes back by default, which competes with panning the map.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="RouteTimetable" component={RouteTimetableScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
