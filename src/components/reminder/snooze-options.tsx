import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { DateTimeBoxes } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useOverlay } from '@/components/ui/overlay';
import { QUICK_DATES, type QuickDate } from '@/domain/quick-dates';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

const SNOOZE_DATES: (QuickDate & { icon: IconName })[] = [
  { ...QUICK_DATES.inOneHour, icon: 'hourglass-outline' },
  { ...QUICK_DATES.tomorrow, icon: 'sunny-outline' },
  { ...QUICK_DATES.nextWeek, icon: 'calendar-outline' },
];

interface SnoozeOptionsProps {
  /** Resolves to whether the change was saved, which closes the sheet. */
  onChoose: (time: number) => Promise<boolean>;
}

/** The content of a sheet that moves items to a future time. */
export function SnoozeOptions({ onChoose }: SnoozeOptionsProps): ReactNode {
  const { tw } = useTheme();
  const { close } = useOverlay();
  const formatter = useDateFormatter();
  const [now, setNow] = useState(() => Date.now());
  const [pickedTime, setPickedTime] = useState<number>();

  async function chooseTime(time: number): Promise<void> {
    setNow(Date.now());
    if (time > Date.now() && (await onChoose(time))) close();
  }

  if (pickedTime !== undefined) {
    return (
      <View style={tw`gap-4`}>
        <Field label="New time" error={pickedTime <= now ? 'Pick a time in the future' : undefined}>
          <DateTimeBoxes value={pickedTime} onChange={setPickedTime} />
        </Field>
        <Button label="Move to this time" onPress={() => chooseTime(pickedTime)} />
      </View>
    );
  }
  return (
    <RowCard>
      {SNOOZE_DATES.map(({ label, icon, getTime }) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          value={`${formatter.formatDate(getTime(now), now)}, ${formatter.formatTime(getTime(now))}`}
          trailing={false}
          onPress={() => chooseTime(getTime(Date.now()))}
        />
      ))}
      <ListRow
        icon="time-outline"
        title="Pick a time"
        onPress={() => setPickedTime(QUICK_DATES.tomorrow.getTime(now))}
      />
    </RowCard>
  );
}
