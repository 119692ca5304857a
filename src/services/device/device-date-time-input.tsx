import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { replaceDateTimePart, type DateTimeInputProps } from '@/services/date-time-input';

/** A compact picker, which shows the value itself and opens a popover that works above a sheet. */
function IosDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, value, onChange, accessibilityLabel, accentColor } = props;
  return (
    <View style={styles.container}>
      <DateTimePicker
        mode={mode}
        display="compact"
        value={value}
        accentColor={accentColor}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onChange(replaceDateTimePart(value, mode, date))}
      />
    </View>
  );
}

/** A button that opens the system dialog, which takes its accent color from the app's theme. */
function AndroidDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, value, onChange, accessibilityLabel, uses24HourClock, children } = props;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(replaceDateTimePart(value, mode, date)),
    });
  }

  const valueFormat: Intl.DateTimeFormatOptions =
    mode === 'date'
      ? { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12' };

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={new Intl.DateTimeFormat(undefined, valueFormat).format(value)}
      onPress={openDialog}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

export const DeviceDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.6 },
});
