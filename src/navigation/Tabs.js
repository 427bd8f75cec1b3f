import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useTripAlertNavigation } from './useTripAlertNavigation';
import { TripBar } from '../components/TripBar/TripBar';
import { WithoutBottomInset } from '../components/WithoutBottomInset';
import { useScreenViewListeners } from '../diagnostics/useScreenViewListeners';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { ShuttlesScreen } from '../screens/Shuttles/ShuttlesScreen';

const Tab = createBottomTabNavigator();

function BottomBars(tabBarProps) {
  return (
    <>
      <WithoutBottomInset>
        <TripBar />
      </WithoutBottomInset>
      <TabBar {...tabBarProps} />
    </>
  );
}

export function Tabs() {
  useTripAlertNavigation();
  const screenListeners = useScreenViewListeners();
  return (
    <Tab.Navigator
      screenListeners={screenListeners}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WithoutBottomInset>{children}</WithoutBottomInset>}
      tabBar={(props) => <BottomBars {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Shuttles" component={ShuttlesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
