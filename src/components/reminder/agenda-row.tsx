import { isSameDay } from 'date-fns/isSameDay';
import compact from 'lodash/compact';
import throttle from 'lodash/throttle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useOpenOverlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getItemType, type AgendaItem } from '@/domain/agenda';
import { getItemSummary } from '@/domain/agenda-text';
import { getDisplayName } from '@/domain/lead';
import { isRepeating } from '@/domain/recurrence';
import { REMINDER_TYPE_NAMES } from '@/domain/reminder';
import { useStartContact } from '@/hooks/contact/use-start-contact';
import { useAgendaActions } from '@/hooks/reminder/use-agenda-actions';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useSharedInstance } from '@/hooks/use-shared-instance';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { REMINDER_ICONS } from './reminder-icons';
import { ReminderSheet } from './reminder-sheet';
import { SnoozeSheet } from './snooze-sheet';

const SWIPE_ACTIONS = [
  { name: 'done', label: 'Mark done' },
  { name: 'delete', label: 'Delete' },
];

const DOUBLE_TAP_MS = 350;

/** All rows share one filter: after Done, a second tap would hit the next occurrence or row. */
function createDoubleTapFilter(): (action: () => unknown) => void {
  return throttle((action: () => unknown) => void action(), DOUBLE_TAP_MS, { trailing: false });
}

/** An outlined call button if the item can be done by phone; otherwise the icon of its type. */
function LeadingControl({ item, isOverdue }: { item: AgendaItem; isOverdue: boolean }): ReactNode {
  const { tw } = useTheme();
  const startContact = useStartContact();
  const type = getItemType(item);
  const tone = isOverdue ? 'error' : 'primary';
  const style = tw`h-11 w-11 items-center justify-center`;
  if (type === 'meeting' || !item.lead.phone) {
    return (
      <View style={style}>
        <IconTile name={REMINDER_ICONS[type]} tone={tone} size={40} shape="circle" />
      </View>
    );
  }
  return (
    <Touchable
      label={`Call ${getDisplayName(item.lead)}`}
      onPress={() => startContact(item.lead, 'call', item)}
      style={style}
    >
      <View style={tw.style(`rounded-full border-[1.5px] border-${tone}`)}>
        <IconTile name="call" tone={tone} size={37} shape="circle" />
      </View>
    </Touchable>
  );
}

interface AgendaRowProps {
  item: AgendaItem;
  /** On the lead's own screen the row is titled by its type, and a press edits it. */
  isOnLeadScreen?: boolean;
}

export function AgendaRow({ item, isOnLeadScreen }: AgendaRowProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const { completeOccurrence, deleteAgendaItem } = useAgendaActions();
  const runUnlessDoubleTap = useSharedInstance(createDoubleTapFilter);
  const formatter = useDateFormatter();
  const now = useNow();
  const isTextLarge = useIsTextLarge();

  const typeName = REMINDER_TYPE_NAMES[getItemType(item)];
  const title = isOnLeadScreen ? typeName : getDisplayName(item.lead);
  const summary = getItemSummary(item);
  const hasSummary = summary !== title;
  // Without a message, the summary itself names the repeat.
  const hasRepeatIcon = isRepeating(item.reminder) && Boolean(item.reminder.message);
  const isOverdue = item.dueTime < now;
  const dueText =
    isSameDay(item.dueTime, now) && !isOnLeadScreen
      ? formatter.formatTime(item.dueTime)
      : formatter.formatDayAndTime(item.dueTime, now);

  function openItem(): void {
    if (isOnLeadScreen) openOverlay(<ReminderSheet lead={item.lead} item={item} />);
    else navigation.navigate('LeadDetail', { leadId: item.leadId });
  }

  return (
    <View style={tw`flex-row items-center gap-2 bg-surface pl-3 pr-0.5`}>
      <LeadingControl item={item} isOverdue={isOverdue} />
      <Touchable
        label={compact([
          title,
          isOverdue && 'overdue',
          dueText,
          hasSummary && summary,
          hasRepeatIcon && 'repeats',
        ]).join(', ')}
        onPress={openItem}
        accessibilityActions={SWIPE_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'done') void completeOccurrence(item);
          if (actionName === 'delete') void deleteAgendaItem(item);
        }}
        style={tw`min-h-16 flex-1 justify-center gap-0.5 py-2.5`}
      >
        <Text variant="rowTitle" numberOfLines={isTextLarge ? 2 : 1}>
          {title}
        </Text>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          <Text variant="label" color={isOverdue ? 'error' : 'primary'} style={tw`max-w-full`}>
            {isOverdue && <Icon name="alert-circle" size={13} color="error" />}
            {isOverdue ? ` ${dueText}` : dueText}
          </Text>
          {hasRepeatIcon && <Icon name="repeat" size={17} color="textSecondary" />}
          {hasSummary && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              style={tw`max-w-full`}
            >
              {summary}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={tw.style('-ml-3', !isTextLarge && 'flex-row')}>
        <IconButton
          variant="plain"
          icon="time-outline"
          size={24}
          color="textSecondary"
          label={`Snooze ${title}`}
          onPress={() => openOverlay(<SnoozeSheet item={item} />)}
        />
        <IconButton
          variant="plain"
          icon="checkmark-circle-outline"
          size={24}
          color="textSecondary"
          label={`Mark ${title} done`}
          onPress={() => runUnlessDoubleTap(() => completeOccurrence(item))}
        />
      </View>
    </View>
  );
}
