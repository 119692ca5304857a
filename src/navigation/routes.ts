import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LabelCollectionName } from '@/domain/label';
import type { LeadFilter } from '@/domain/lead-filter';

export type TabParameters = {
  Dashboard: undefined;
  Leads: { filter?: Partial<LeadFilter> } | undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type StackParameters = {
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  LeadDetail: { leadId: string };
  LeadForm: { leadId?: string } | undefined;
  Analytics: undefined;
  FilteredLeads: { filter: Partial<LeadFilter> };
  Import: undefined;
  Labels: { collectionName: LabelCollectionName };
  Currency: undefined;
};
