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
