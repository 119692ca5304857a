import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeadAvatar } from '@/components/lead/lead-avatar';
import { StatusPill } from '@/components/lead/status-pill';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  getDisplayName,
  getSecondaryName,
  isOpenStatus,
  PRIORITY_NAMES,
  STATUS_NAMES,
  type Lead,
  type Priority,
} from '@/domain/lead';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter, useMoneyFormatter } from '@/hooks/use-formatters';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import type { ColorName } from '@/theme/colors';
import { useIsTextLarge, useIsWindowNarrow } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const PRIORITY_COLORS: Record<Priority, ColorName> = {
  low: 'inputBorder',
  medium: 'mediumPriority',
  high: 'badge',
};

interface LeadCardProps {
  lead: Lead;
  /** The time of the lead's earliest agenda item. */
  dueTime?: number;
}

interface FollowUpSummary {
  text: string;
  spokenText: string;
  isOverdue: boolean;
}

function useFollowUpSummary(lead: Lead, dueTime: number | undefined): FollowUpSummary {
  const { formatDate, formatDayAndTime } = useDateFormatter();
  const now = useNow();
  if (dueTime === undefined) {
    const closingDate = formatDate(Date.parse(lead.statusChangedAt), now);
    const text = isOpenStatus(lead.status)
      ? 'No follow-up'
      : `${lead.status === 'lost' ? 'Lost' : 'Won'} ${closingDate}`;
    return { text, spokenText: text, isOverdue: false };
  }
  const isWithinOneDay = Math.abs(differenceInCalendarDays(dueTime, now)) <= 1;
  const text = isWithinOneDay ? formatDayAndTime(dueTime, now) : formatDate(dueTime, now);
  const isOverdue = dueTime < now;
  return { text, spokenText: `${isOverdue ? 'Overdue' : 'Follow-up'} ${text}`, isOverdue };
}

function FollowUpLabel({ text, isOverdue }: FollowUpSummary): ReactNode {
  const { tw } = useTheme();
  const color = isOverdue ? 'error' : 'textSecondary';
  return (
    <View style={tw`shrink grow flex-row items-center gap-1`}>
      <Icon name={isOverdue ? 'alert-circle' : 'time-outline'} size={15} color={color} />
      <Text variant={isOverdue ? 'label' : 'secondary'} color={color} style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

function PriorityLabel({ priority }: { priority: Priority }): ReactNode {
  const { tw, colors } = useTheme();
  const backgroundColor = colors[PRIORITY_COLORS[priority]];
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <View style={[tw`h-2 w-2 rounded-full`, { backgroundColor }]} />
      <Text variant="secondary" color="textSecondary">
        {PRIORITY_NAMES[priority]}
      </Text>
    </View>
  );
}

export function LeadCard({ lead, dueTime }: LeadCardProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const isWindowNarrow = useIsWindowNarrow();
  const formatMoney = useMoneyFormatter();
  const followUp = useFollowUpSummary(lead, dueTime);
  const name = getDisplayName(lead);
  const secondaryName = getSecondaryName(lead);
  const valueText = lead.estimatedValue === undefined ? '' : formatMoney(lead.estimatedValue);
  const label = compact([
    name,
    secondaryName,
    STATUS_NAMES[lead.status],
    `${PRIORITY_NAMES[lead.priority]} priority`,
    valueText,
    followUp.spokenText,
  ]).join(', ');

  return (
    <Touchable label={label} onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}>
      <Card style={tw`flex-row gap-3 px-3.5 py-3`}>
        {!isTextLarge && !isWindowNarrow && <LeadAvatar name={name} />}
        <View style={tw`flex-1 gap-2`}>
          <View
            style={isTextLarge ? tw`items-start gap-2` : tw`min-h-10 flex-row items-center gap-2`}
          >
            <View style={isTextLarge ? tw`self-stretch` : tw`flex-1`}>
              <Text variant="rowTitle" numberOfLines={2}>
                {name}
              </Text>
              {secondaryName ? (
                <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                  {secondaryName}
                </Text>
              ) : null}
            </View>
            <StatusPill status={lead.status} />
          </View>
          <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
            <FollowUpLabel {...followUp} />
            <View style={tw`shrink flex-row flex-wrap items-center gap-x-3`}>
              <PriorityLabel priority={lead.priority} />
              {valueText ? <Text variant="label">{valueText}</Text> : null}
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
