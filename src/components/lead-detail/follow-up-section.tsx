import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContactLogSheet } from '@/components/contact/contact-log-sheet';
import { AgendaRow } from '@/components/reminder/agenda-row';
import { AlertsBanner } from '@/components/reminder/alerts-banner';
import { ReminderSheet } from '@/components/reminder/reminder-sheet';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { useOpenOverlay } from '@/components/ui/overlay';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { getLeadAgenda } from '@/domain/agenda';
import { findLastContact } from '@/domain/last-contact';
import type { Lead } from '@/domain/lead';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

interface TimeRowProps {
  label: string;
  /** Epoch milliseconds. */
  time?: number;
  isOverdue?: boolean;
  children: ReactNode;
}

function TimeRow({ label, time, isOverdue, children }: TimeRowProps): ReactNode {
  const { tw } = useTheme();
  const formatter = useDateFormatter();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={tw.style('gap-2 px-4 py-3', !isTextLarge && 'flex-row items-center')}>
      <View accessible style={!isTextLarge && tw`flex-1`}>
        <Text variant="secondary" color="textSecondary">
          {isOverdue ? `${label} · overdue` : label}
        </Text>
        <Text variant="rowTitle" color={isOverdue ? 'error' : 'text'}>
          {time === undefined ? 'None yet' : formatter.formatDayAndTime(time, now)}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The lead's next follow-up, last contact and open reminders. */
export function FollowUpSection({ lead }: { lead: Lead }): ReactNode {
  const database = useDatabase();
  const now = useNow();
  const openOverlay = useOpenOverlay();
  const items = getLeadAgenda(database, lead.id);
  const nextTime = items[0]?.dueTime;
  const lastContact = findLastContact(database.activities, lead.id);

  return (
    <>
      <RowCard>
        <TimeRow
          label="Next follow-up"
          time={nextTime}
          isOverdue={nextTime !== undefined && nextTime < now}
        >
          <Button
            isCompact
            variant="outline"
            icon="alarm-outline"
            label="Set reminder"
            onPress={() => openOverlay(<ReminderSheet lead={lead} />)}
          />
        </TimeRow>
        <TimeRow label="Last contact" time={lastContact && Date.parse(lastContact.at)}>
          <Button
            isCompact
            variant="tonal"
            icon="add"
            label="Log contact"
            onPress={() => openOverlay(<ContactLogSheet lead={lead} />)}
          />
        </TimeRow>
      </RowCard>
      {items.length > 0 && (
        <>
          <SectionHeader title="Reminders" count={items.length} />
          <AlertsBanner />
          <RowCard>
            {items.map((item) => (
              <AgendaRow key={item.id} item={item} isOnLeadScreen />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
