import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RunwayScreen } from '../screens/runway/RunwayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabLedgerProvider } from './TabLedgerProvider';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A hidden tab catches up when it is selected, except Home, whose Safe to Spend is kept current. */
function TabLayout({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return (
    <TabLedgerProvider isSubscribed={isSelected || name === 'Home'}>{children}</TabLedgerProvider>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabLayout name={route.name}>{children}</TabLayout>}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Runway" component={RunwayScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
    </Tabs.Navigator>
  );
}
