import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DateTimePickerProps } from '@/platform/services';

const PICKER_TEST_ID = 'dateTimePicker';

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID={PICKER_TEST_ID} {...props} />;
}

export function getPickerProps(): DateTimePickerProps {
  return screen.getByTestId(PICKER_TEST_ID).props as DateTimePickerProps;
}

/** Confirms the open picker with `YYYY-MM-DD` or `HH:mm`. */
export async function confirmPicker(value: string): Promise<void> {
  const { onConfirm } = getPickerProps();
  await act(async () => onConfirm(value));
}
