import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { LeadFilter } from '@/domain/lead-filter';

import type { StackParameters } from './routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParameters> {
  return useNavigation<NativeStackNavigationProp<StackParameters>>();
}

/** Returns the function that shows the Leads tab with `filter` alone applied. */
export function useOpenLeads(): (filter: Partial<LeadFilter>) => void {
  const navigation = useAppNavigation();
  return (filter) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Leads', params: { filter: { ...filter } } },
      { pop: true },
    );
}
