import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { WithoutBottomInset } from '../components/WithoutBottomInset';
import { useScreenViewListeners } from '../diagnostics/useScreenViewListeners';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { ShuttlesScreen } from '../screens/Shuttles/ShuttlesScreen';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const screenListeners = useScreenViewListeners();
  return (
    <Tab.Navigator
      screenListeners={screenListeners}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WithoutBottomInset>{children}</WithoutBottomInset>}
      tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Shuttles" component={ShuttlesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
