import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../services';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();

function TestPicker(props: Partial<DateTimePickerProps>) {
  return (
    <NativeDateTimePicker mode="date" title="Day" initialValue="2027-01-20" {...{ onConfirm, onCancel }} {...props} />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it.each([
  { mode: 'date', initialValue: '2027-01-20', expected: '2027-02-03' },
  { mode: 'time', initialValue: '12:00', expected: '00:30' },
] as const)('confirms the selected $mode', ({ expected, ...props }) => {
  render(<TestPicker {...props} />);
  const date = new Date(2027, 1, 3, 0, 30);
  getDialogOptions()?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 120 } }, date);
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('asks for the date and then for the time in datetime mode', () => {
  render(<TestPicker mode="datetime" initialValue="2027-01-20T18:00" minimumDate="2027-01-13" />);
  for (const date of [new Date(2027, 1, 3), new Date(2000, 0, 1, 19, 30)]) {
    act(() => getDialogOptions()?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 120 } }, date));
  }
  expect(onConfirm.mock.calls).toEqual([['2027-02-03T19:30']]);
});

it('allows the whole of the first and the last day', () => {
  render(<TestPicker minimumDate="2027-01-13" maximumDate="2027-02-12" />);
  expect(getDialogOptions()).toMatchObject({
    minimumDate: new Date(2027, 0, 13),
    maximumDate: new Date(2027, 1, 12, 23, 59),
  });
});

it("follows the phone's 24-hour setting", () => {
  render(<TestPicker mode="time" initialValue="19:00" />);
  expect(getDialogOptions()?.is24Hour).toBe(true);
});

it('starts with the year for a date years ago', () => {
  render(<TestPicker initialValue="2000-01-01" />);
  expect(getDialogOptions()?.startOnYearSelection).toBe(true);
});

it('cancels when the dialog is dismissed', () => {
  render(<TestPicker />);
  getDialogOptions()?.onDismiss?.();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', () => {
  render(<TestPicker />);
  screen.rerender(<TestPicker onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(<TestPicker />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
