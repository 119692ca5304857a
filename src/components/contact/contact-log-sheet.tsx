import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { createOptions } from '@/components/ui/option';
import { useOverlay } from '@/components/ui/overlay';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet, SheetDismissButton } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { CONTACT_CHANNELS } from '@/domain/activity';
import { getItemType, type AgendaItem } from '@/domain/agenda';
import { CHANNEL_NAMES, CHANNEL_OUTCOMES, OUTCOME_NAMES } from '@/domain/contact';
import type { LinkChannel } from '@/domain/contact-links';
import { describeLead, type Lead } from '@/domain/lead';
import { getNoteLengthError } from '@/domain/note';
import { REMINDER_TYPE_NAMES } from '@/domain/reminder';
import { useContactLog } from '@/hooks/contact/use-contact-log';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';

import { FollowUpChoice } from './follow-up-choice';
import { StatusChoice } from './status-choice';

const CHANNEL_OPTIONS = createOptions(CONTACT_CHANNELS, CHANNEL_NAMES);

const SHEET_TEXTS: Record<LinkChannel | 'manual', { title: string; dismissLabel: string }> = {
  call: { title: 'How did the call go?', dismissLabel: 'I didn’t call' },
  sms: { title: 'Did you send the text?', dismissLabel: 'I didn’t send it' },
  email: { title: 'Did you send the email?', dismissLabel: 'I didn’t send it' },
  manual: { title: 'Log a contact', dismissLabel: 'Cancel' },
};

interface ContactLogSheetProps {
  lead: Lead;
  /** Absent when the user logs a contact manually. */
  startedChannel?: LinkChannel;
  /** The agenda item whose call button started the contact. */
  startedItem?: AgendaItem;
}

export function ContactLogSheet({
  lead,
  startedChannel,
  startedItem,
}: ContactLogSheetProps): ReactNode {
  const { close } = useOverlay();
  const formatter = useDateFormatter();
  const now = useNow();
  const { values, dueItem, plannedItem, updateValues, saveContact } = useContactLog(
    lead,
    startedChannel ?? 'call',
    startedItem,
  );
  const { title, dismissLabel } = SHEET_TEXTS[startedChannel ?? 'manual'];
  const noteError = getNoteLengthError(values.note);

  const footer = (
    <>
      <Button
        label="Save"
        isDisabled={Boolean(noteError)}
        onPress={async () => (await saveContact()) && close()}
      />
      <SheetDismissButton label={dismissLabel} />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={describeLead(lead)}
      hasUnsavedText={values.note.trim() !== ''}
      footer={footer}
    >
      {!startedChannel && (
        <SegmentedControl
          label="Contact type"
          options={CHANNEL_OPTIONS}
          value={values.channel}
          onChange={(channel) => updateValues({ channel })}
        />
      )}
      <ChipRow>
        {CHANNEL_OUTCOMES[values.channel].map((outcome) => (
          <Chip
            key={outcome}
            label={OUTCOME_NAMES[outcome]}
            isSelected={outcome === values.outcome}
            onPress={() => updateValues({ outcome })}
          />
        ))}
      </ChipRow>
      <TextField
        label="Note (optional)"
        placeholder="What did you agree?"
        multiline
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        error={noteError}
      />
      <StatusChoice
        currentStatus={lead.status}
        value={values.status}
        onChange={(status) => updateValues({ status })}
      />
      <FollowUpChoice
        value={values.followUpTime}
        plannedItem={plannedItem}
        onChange={(followUpTime) => updateValues({ followUpTime })}
      />
      {dueItem && (
        <SwitchRow
          icon="checkmark-circle-outline"
          label={`${REMINDER_TYPE_NAMES[getItemType(dueItem)]} done · ${formatter.formatDayAndTime(dueItem.dueTime, now)}`}
          value={values.shouldCompleteItem}
          onChange={(shouldCompleteItem) => updateValues({ shouldCompleteItem })}
        />
      )}
    </Sheet>
  );
}
