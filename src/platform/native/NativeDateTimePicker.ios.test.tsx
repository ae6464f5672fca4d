import SystemPicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ThemeProvider } from '@/design/theme';
import type { DateTimePickerProps } from '../services';
import { NativeDateTimePicker } from './NativeDateTimePicker';

function renderPicker(props: Partial<DateTimePickerProps> = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeProvider mode="dark">
      <NativeDateTimePicker mode="date" title="Day" initialValue="2027-01-20" {...callbacks} {...props} />
    </ThemeProvider>,
  );
  return callbacks;
}

it.each([
  { mode: 'date', initialValue: '2027-01-20', expected: '2027-02-03' },
  { mode: 'time', initialValue: '12:00', expected: '00:30' },
  { mode: 'datetime', initialValue: '2027-01-20T12:00', expected: '2027-02-03T00:30' },
] as const)('confirms the selected $mode on Done', async ({ expected, ...props }) => {
  const { onConfirm } = renderPicker(props);
  fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, new Date(2027, 1, 3, 0, 30));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

it.each([
  [{ minimumDate: '2027-03-01' }, '2027-03-01'],
  [{ maximumDate: '2010-01-13' }, '2010-01-13'],
])('moves an initial value outside %j to the limit', async (limits, expected) => {
  const { onConfirm } = renderPicker(limits);
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('cancels', async () => {
  const { onCancel } = renderPicker();
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("follows the app's theme", () => {
  renderPicker();
  expect(screen.UNSAFE_getByType(SystemPicker).props.themeVariant).toBe('dark');
});
