import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DeviceDateTimeInput } from '@/services/device/device-date-time-input';

import { describeOn } from './platforms';

// The Android entry point needs its native module at import. The iOS component runs unchanged.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: () => undefined } },
);

const value = new Date('2027-01-15T09:00:00');
/** Differs from `value` in its date, its time and its daylight-saving offset. */
const pickedDate = new Date('2027-06-20T14:30:45');

const PICK_CASES = [
  ['date', '2027-06-20T09:00:00'],
  ['time', '2027-01-15T14:30:00'],
] as const;

async function renderInput(mode: 'date' | 'time'): Promise<jest.Mock> {
  const onChange = jest.fn();
  await render(
    <DeviceDateTimeInput
      mode={mode}
      value={value}
      onChange={onChange}
      accessibilityLabel="Due"
      accentColor="#346556"
      uses24HourClock
    >
      <Text>Fri 15 Jan</Text>
    </DeviceDateTimeInput>,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describeOn('ios', () => {
  test('shows a compact picker instead of the children', async () => {
    await renderInput('date');

    expect(screen.getByLabelText('Due')).toHaveProp('displayIOS', 'compact');
    expect(screen.queryByText('Fri 15 Jan')).toBeNull();
  });

  test.each(PICK_CASES)('picking a %s changes only that part', async (mode, expectedValue) => {
    const onChange = await renderInput(mode);

    await fireEvent(screen.getByLabelText('Due'), 'change', {
      nativeEvent: { timestamp: pickedDate.getTime() },
    });

    expect(onChange.mock.calls).toEqual([[new Date(expectedValue)]]);
  });
});

describeOn('android', () => {
  function mockDialog(result: Date): jest.SpyInstance {
    const event = { nativeEvent: { timestamp: result.getTime(), utcOffset: 0 } };
    return jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange?.(event, result));
  }

  test('shows the children in a button', async () => {
    await renderInput('date');

    expect(screen.getByRole('button', { name: 'Due' })).toHaveTextContent('Fri 15 Jan');
  });

  test('announces the value to a screen reader', async () => {
    await renderInput('time');

    expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: /9.00/ });
  });

  test('opens the dialog at the value, with the clock format of the phone', async () => {
    const openDialog = mockDialog(value);
    await renderInput('time');

    await fireEvent.press(screen.getByRole('button'));

    expect(openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'time', value, is24Hour: true }),
    );
  });

  test.each(PICK_CASES)('picking a %s changes only that part', async (mode, expectedValue) => {
    mockDialog(pickedDate);
    const onChange = await renderInput(mode);

    await fireEvent.press(screen.getByRole('button'));

    expect(onChange.mock.calls).toEqual([[new Date(expectedValue)]]);
  });
});
