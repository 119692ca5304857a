import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AnalyticsScreen } from '@/screens/analytics-screen';
import { CurrencyScreen } from '@/screens/currency-screen';
import { FilteredLeadsScreen } from '@/screens/filtered-leads-screen';
import { ImportScreen } from '@/screens/import-screen';
import { LabelsScreen } from '@/screens/labels-screen';
import { LeadDetailScreen } from '@/screens/lead-detail-screen';
import { LeadFormScreen } from '@/screens/lead-form-screen';

import type { StackParameters } from './routes';
import { renderScreenLayout } from './screen-layout';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParameters>();

/** With inline requires, `getComponent` evaluates a screen's modules when it first opens. */
export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="LeadDetail" getComponent={() => LeadDetailScreen} />
      <Stack.Screen name="LeadForm" getComponent={() => LeadFormScreen} />
      <Stack.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
      <Stack.Screen name="FilteredLeads" getComponent={() => FilteredLeadsScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
      <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
    </Stack.Navigator>
  );
}
