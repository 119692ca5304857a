import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { QuickDate } from '@/domain/quick-dates';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/theme/theme';

import { Chip } from './chip';
import { useFieldBoxStyle } from './field';
import { Icon } from './icon';
import { Text } from './text';

interface DateTimeProps {
  /** Epoch milliseconds. */
  value: number;
  onChange: (value: number) => void;
}

function DateTimeBox({
  mode,
  value,
  onChange,
}: DateTimeProps & { mode: 'date' | 'time' }): ReactNode {
  const { DateTimeInput } = useServices();
  const { tw, colors } = useTheme();
  const boxStyle = useFieldBoxStyle();
  const formatter = useDateFormatter();
  const now = useNow();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  const isDate = mode === 'date';
  const text = isDate ? formatter.formatDate(value, now) : formatter.formatTime(value);
  const minWidth = (isDate ? 186 : 146) * useWindowDimensions().fontScale;
  return (
    <View style={[boxStyle, tw`shrink grow`, { flexBasis: minWidth }]}>
      <Icon name={isDate ? 'calendar-outline' : 'time-outline'} color="primary" />
      <DateTimeInput
        mode={mode}
        value={new Date(value)}
        onChange={(date) => onChange(startOfMinute(date).getTime())}
        accessibilityLabel={isDate ? 'Date' : 'Time'}
        accentColor={colors.primary}
        uses24HourClock={uses24HourClock}
      >
        <Text>{text}</Text>
      </DateTimeInput>
    </View>
  );
}

/** A date box and a time box that edit one timestamp. */
export function DateTimeBoxes(props: DateTimeProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-1 flex-row flex-wrap gap-x-3 gap-y-2`}>
      <DateTimeBox mode="date" {...props} />
      <DateTimeBox mode="time" {...props} />
    </View>
  );
}

interface QuickDateChipsProps {
  quickDates: readonly QuickDate[];
  value?: number;
  onChange: (value: number) => void;
}

/** One chip for each date, to be placed in a `ChipRow`. */
export function QuickDateChips({ quickDates, value, onChange }: QuickDateChipsProps): ReactNode {
  const now = useNow();
  return quickDates.map(({ label, getTime }) => (
    <Chip
      key={label}
      label={label}
      isSelected={getTime(now) === value}
      onPress={() => onChange(getTime(now))}
    />
  ));
}
