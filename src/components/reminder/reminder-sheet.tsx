import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DateTimeBoxes, QuickDateChips } from '@/components/ui/date-time-field';
import { Field, FieldRow } from '@/components/ui/field';
import { createOptions } from '@/components/ui/option';
import { useOverlay } from '@/components/ui/overlay';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import type { AgendaItem } from '@/domain/agenda';
import { describeLead, type Lead } from '@/domain/lead';
import { FOLLOW_UP_DATES } from '@/domain/quick-dates';
import {
  formatOffset,
  MAX_MESSAGE_LENGTH,
  OFFSET_CHOICES_MIN,
  REMINDER_TYPE_NAMES,
  REMINDER_TYPES,
  REPEAT_NAMES,
  REPEATS,
} from '@/domain/reminder';
import {
  createItemDraft,
  createNewDraft,
  getDraftWarning,
  type ReminderDraft,
} from '@/domain/reminder-draft';
import { getLengthError } from '@/domain/text-length';
import { useAgendaActions } from '@/hooks/reminder/use-agenda-actions';
import { useSaveReminder } from '@/hooks/reminder/use-save-reminder';
import { useDatabase } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';

import { REMINDER_ICONS } from './reminder-icons';

const TYPE_OPTIONS = REMINDER_TYPES.map((type) => ({
  value: type,
  label: REMINDER_TYPE_NAMES[type],
  icon: REMINDER_ICONS[type],
}));
const REPEAT_OPTIONS = createOptions(REPEATS, REPEAT_NAMES);

interface ReminderSheetProps {
  lead: Lead;
  /** The item to edit. Saving a follow-up that has no reminder creates one for it. */
  item?: AgendaItem;
}

export function ReminderSheet({ lead, item }: ReminderSheetProps): ReactNode {
  const { close } = useOverlay();
  const { system } = useServices();
  const database = useDatabase();
  const saveReminder = useSaveReminder();
  const { deleteAgendaItem } = useAgendaActions();
  const [id] = useState(() => item?.reminder?.id ?? system.createId());
  const [now, setNow] = useState(() => Date.now());
  const [initialDraft] = useState(() =>
    item ? createItemDraft(item) : createNewDraft(database, lead.id, now),
  );
  const [draft, setDraft] = useState(initialDraft);
  const messageError = getLengthError(draft.message, MAX_MESSAGE_LENGTH);
  // A restored reminder can have an offset that is not one of the choices.
  const offsets = [...new Set([...OFFSET_CHOICES_MIN, initialDraft.offsetMin])];

  function updateDraft(fields: Partial<ReminderDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
    setNow(Date.now());
  }

  async function saveDraft(): Promise<void> {
    const isFollowUp = item !== undefined && !item.reminder;
    if (await saveReminder({ id, leadId: lead.id, isFollowUp }, draft)) close();
  }

  return (
    <Sheet
      title={item ? 'Edit reminder' : 'Set reminder'}
      subtitle={describeLead(lead)}
      hasUnsavedText={draft.message !== initialDraft.message}
      footer={
        <Button label="Save reminder" onPress={saveDraft} isDisabled={Boolean(messageError)} />
      }
    >
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => updateDraft({ type })}
      />
      <Field label="When" warning={getDraftWarning(draft, now, item?.reminder)}>
        <ChipRow>
          <QuickDateChips
            quickDates={FOLLOW_UP_DATES}
            value={draft.dueTime}
            onChange={(dueTime) => updateDraft({ dueTime })}
          />
        </ChipRow>
        <DateTimeBoxes value={draft.dueTime} onChange={(dueTime) => updateDraft({ dueTime })} />
      </Field>
      <FieldRow>
        <SelectField
          label="Alert"
          options={offsets.map((value) => ({ value, label: formatOffset(value) }))}
          value={draft.offsetMin}
          onChange={(offsetMin) => updateDraft({ offsetMin })}
        />
        <SelectField
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={draft.repeat}
          onChange={(repeat) => updateDraft({ repeat })}
        />
      </FieldRow>
      <TextField
        label="Message (optional)"
        placeholder="What is it about?"
        returnKeyType="done"
        value={draft.message}
        onChangeText={(message) => updateDraft({ message })}
        error={messageError}
      />
      <SwitchRow
        label="Add to calendar"
        icon="calendar-outline"
        value={draft.isInCalendar}
        onChange={(isInCalendar) => updateDraft({ isInCalendar })}
      />
      {item && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          isCompact
          label="Delete reminder"
          onPress={async () => (await deleteAgendaItem(item)) && close()}
        />
      )}
    </Sheet>
  );
}
