import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateTimeBoxes, QuickDateChips } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import type { AgendaItem } from '@/domain/agenda';
import { getPastTimeWarning } from '@/domain/past-time';
import { FOLLOW_UP_DATES, QUICK_DATES } from '@/domain/quick-dates';
import { isRepeating } from '@/domain/recurrence';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';

interface FollowUpChoiceProps {
  value: number | null;
  onChange: (value: number | null) => void;
  /** With one, the choice of no new follow-up is worded as keeping it. */
  plannedItem?: AgendaItem;
}

export function FollowUpChoice({ value, onChange, plannedItem }: FollowUpChoiceProps): ReactNode {
  const now = useNow();
  const formatter = useDateFormatter();
  const [isPicking, setIsPicking] = useState(false);

  function getKeepLabel(item: AgendaItem): string {
    if (isRepeating(item.reminder)) return `Keep ${item.reminder.repeat} reminder`;
    return `Keep: ${formatter.formatDayAndTime(item.dueTime, now)}`;
  }

  function chooseValue(newValue: number | null): void {
    setIsPicking(false);
    onChange(newValue);
  }

  function startPicking(): void {
    setIsPicking(true);
    onChange(value ?? QUICK_DATES.tomorrow.getTime(now));
  }

  return (
    <Field
      label="Next follow-up"
      warning={value === null ? undefined : getPastTimeWarning(value, now)}
    >
      <ChipRow>
        <QuickDateChips
          quickDates={FOLLOW_UP_DATES}
          value={isPicking ? undefined : (value ?? undefined)}
          onChange={chooseValue}
        />
        <Chip label="Pick a date" isSelected={isPicking} onPress={startPicking} />
        <Chip
          label={plannedItem ? getKeepLabel(plannedItem) : 'None'}
          isSelected={value === null}
          onPress={() => chooseValue(null)}
        />
      </ChipRow>
      {isPicking && value !== null && <DateTimeBoxes value={value} onChange={onChange} />}
    </Field>
  );
}
