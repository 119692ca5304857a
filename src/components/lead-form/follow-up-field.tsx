import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChipRow } from '@/components/ui/chip';
import { DateTimeBoxes, QuickDateChips } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { SectionHeader } from '@/components/ui/section-header';
import type { LeadFormValues } from '@/domain/lead-form';
import { getPastTimeWarning } from '@/domain/past-time';
import { FOLLOW_UP_DATES, QUICK_DATES } from '@/domain/quick-dates';
import { toTimestamp } from '@/domain/timestamp';

import { PlannedItemNote } from './planned-item-note';

export function FollowUpField({ leadId }: { leadId: string }): ReactNode {
  const { field } = useController<LeadFormValues, 'nextFollowUpAt'>({ name: 'nextFollowUpAt' });
  // The store's `now` advances only when an item falls due, which is too coarse for the warning.
  const [lastChangeTime, setLastChangeTime] = useState(() => Date.now());
  const dueTime = field.value ? Date.parse(field.value) : undefined;

  function setDueTime(time: number): void {
    setLastChangeTime(Date.now());
    field.onChange(toTimestamp(time));
  }

  const pickAction = {
    label: 'Pick a date',
    onPress: () => setDueTime(QUICK_DATES.inOneHour.getTime(Date.now())),
  };
  const clearAction = { label: 'Clear', onPress: () => field.onChange('') };
  return (
    <>
      <SectionHeader
        title="Next follow-up"
        action={dueTime === undefined ? pickAction : clearAction}
      />
      <ChipRow>
        <QuickDateChips quickDates={FOLLOW_UP_DATES} value={dueTime} onChange={setDueTime} />
      </ChipRow>
      {dueTime !== undefined && (
        <Field
          label="Next follow-up"
          isLabelHidden
          warning={getPastTimeWarning(dueTime, lastChangeTime)}
        >
          <DateTimeBoxes value={dueTime} onChange={setDueTime} />
        </Field>
      )}
      <PlannedItemNote leadId={leadId} followUpAt={field.value} />
    </>
  );
}
