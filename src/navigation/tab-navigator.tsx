import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DashboardScreen } from '@/screens/dashboard-screen';
import { LeadsScreen } from '@/screens/leads-screen';
import { RemindersScreen } from '@/screens/reminders-screen';
import { SettingsScreen } from '@/screens/settings-screen';

import type { TabParameters } from './routes';
import { renderScreenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParameters>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Leads" getComponent={() => LeadsScreen} />
      <Tabs.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
