import { set } from 'date-fns/set';
import type { ComponentType, ReactNode } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with only the part named by `mode` replaced. */
  onChange: (value: Date) => void;
  accessibilityLabel: string;
  accentColor: string;
  uses24HourClock: boolean;
  /** The formatted value, shown where the platform's picker has no inline control of its own. */
  children: ReactNode;
}

/** Fills the rest of a field's row and opens the platform's picker when pressed. */
export type DateTimeInputComponent = ComponentType<DateTimeInputProps>;

/** Returns `value` with its local date or its local time, by `mode`, taken from `source`. */
export function replaceDateTimePart(
  value: Date,
  mode: DateTimeInputProps['mode'],
  source: Date,
): Date {
  const [date, time] = mode === 'date' ? [source, value] : [value, source];
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
