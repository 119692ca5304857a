import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHANNEL_ICONS } from '@/components/contact/channel-icons';
import { IconTile, type IconName } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { Activity, ActivityKind } from '@/domain/activity';
import { listActivitiesNewestFirst } from '@/domain/lead-history';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { PagedList } from './paged-list';

/** `name` is shown for a restored activity whose `detail` is empty. */
const ACTIVITY_KIND_DETAILS: Record<ActivityKind, { icon: IconName; name: string }> = {
  created: { icon: 'add', name: 'Lead created' },
  status_changed: { icon: 'swap-horizontal', name: 'Status changed' },
  note_added: { icon: 'document-text', name: 'Note added' },
  reminder_set: { icon: 'alarm', name: 'Reminder set' },
  reminder_done: { icon: 'checkmark', name: 'Reminder done' },
  edited: { icon: 'pencil', name: 'Edited' },
  contact_logged: { icon: 'call', name: 'Contact logged' },
};

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { tw } = useTheme();
  const formatter = useDateFormatter();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { icon, name } = ACTIVITY_KIND_DETAILS[activity.kind];
  const time = Date.parse(activity.at);
  return (
    <View accessible role="listitem" style={tw`flex-row items-center gap-3`}>
      <IconTile
        name={activity.channel ? CHANNEL_ICONS[activity.channel] : icon}
        size={30}
        shape="circle"
      />
      <View
        style={tw.style('flex-1', !isTextLarge && 'flex-row items-center justify-between gap-3')}
      >
        <Text variant="bodyMedium" style={tw`shrink`}>
          {activity.detail || name}
        </Text>
        <Text variant="secondary" color="textSecondary" style={tw`shrink-0`}>
          {isSameDay(time, now) ? formatter.formatTime(time) : formatter.formatDay(time, now)}
        </Text>
      </View>
    </View>
  );
}

export function Timeline({ leadId }: { leadId: string }): ReactNode {
  const activities = listActivitiesNewestFirst(useDatabase(), leadId);
  if (activities.length === 0) return null;
  return (
    <>
      <SectionHeader title="Activity" />
      <PagedList
        items={activities}
        initialCount={10}
        moreLabel="Show older activity"
        renderItem={(activity) => <ActivityRow key={activity.id} activity={activity} />}
      />
    </>
  );
}
