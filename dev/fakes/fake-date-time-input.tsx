import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { replaceDateTimePart, type DateTimeInputProps } from '@/services/date-time-input';

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * Replaces the system picker with a text input, labelled `accessibilityLabel` plus " value", that
 * takes "2027-01-15" or "09:00". A complete, valid entry closes it.
 */
export function FakeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, value, onChange, accessibilityLabel, accentColor, children } = props;
  const [isOpen, setIsOpen] = useState(false);
  const textFormat = TEXT_FORMATS[mode];

  function handleChangeText(text: string): void {
    const enteredValue = parse(text, textFormat, value);
    if (text.length !== textFormat.length || !isValid(enteredValue)) return;
    setIsOpen(false);
    onChange(replaceDateTimePart(value, mode, enteredValue));
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.button}
      >
        {children}
      </Pressable>
      {isOpen && (
        <TextInput
          aria-label={`${accessibilityLabel} value`}
          autoFocus
          placeholder={format(value, textFormat)}
          placeholderTextColor={accentColor}
          onChangeText={handleChangeText}
          style={[styles.input, { color: accentColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  button: { minHeight: 44, justifyContent: 'center' },
  input: { minHeight: 44, fontSize: 15 },
});
