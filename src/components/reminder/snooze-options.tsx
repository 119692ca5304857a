import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { DateTimeBoxes } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { useOverlay } from '@/components/ui/overlay';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

import { getSnoozeDates } from './snooze-dates';

interface PickedTimeFormProps {
  initialTime: number;
  onChoose: (time: number) => Promise<void>;
}

function PickedTimeForm({ initialTime, onChoose }: PickedTimeFormProps): ReactNode {
  const { tw } = useTheme();
  const [time, setTime] = useState(initialTime);
  const [error, setError] = useState<string>();

  function changeTime(newTime: number): void {
    setTime(newTime);
    setError(undefined);
  }

  async function submitTime(): Promise<void> {
    if (time > Date.now()) await onChoose(time);
    else setError('Pick a time in the future');
  }

  return (
    <View style={tw`gap-4`}>
      <Field label="New time" error={error}>
        <DateTimeBoxes value={time} onChange={changeTime} />
      </Field>
      <Button label="Move to this time" onPress={submitTime} />
    </View>
  );
}

interface SnoozeOptionsProps {
  /** The item's current time. Absent when all overdue items are moved. */
  dueTime?: number;
  /** Resolves to whether the change was saved, which closes the sheet. */
  onChoose: (time: number) => Promise<boolean>;
}

/** The content of a sheet that moves items to a future time. */
export function SnoozeOptions({ dueTime, onChoose }: SnoozeOptionsProps): ReactNode {
  const { close } = useOverlay();
  const { formatDate, formatTime } = useDateFormatter();
  const [now] = useState(() => Date.now());
  const [isPicking, setIsPicking] = useState(false);
  const { hour, day, week } = getSnoozeDates(dueTime ?? now, now);

  async function chooseTime(time: number): Promise<void> {
    if (await onChoose(time)) close();
  }

  if (isPicking) return <PickedTimeForm initialTime={day.getTime(now)} onChoose={chooseTime} />;
  return (
    <RowCard>
      {[hour, day, week].map(({ label, icon, getTime }) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          value={`${formatDate(getTime(now), now)}, ${formatTime(getTime(now))}`}
          trailing={false}
          onPress={() => chooseTime(getTime(Date.now()))}
        />
      ))}
      <ListRow icon="time-outline" title="Pick a time" onPress={() => setIsPicking(true)} />
    </RowCard>
  );
}
