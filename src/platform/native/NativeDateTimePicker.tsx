import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp, differenceInYears, format, parseISO } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useTheme } from '@/design/theme';
import type { DateTimePickerProps } from '../services';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system pickers take `Date`s in the phone's zone. Noon and a fixed day avoid daylight-saving gaps. */
function getPickerOptions({ mode, initialValue, ...limits }: DateTimePickerProps) {
  const date = parseISO(mode === 'date' ? `${initialValue}T12:00` : `2000-01-01T${initialValue}`);
  const minimumDate = limits.minimumDate ? parseISO(`${limits.minimumDate}T00:00`) : undefined;
  const maximumDate = limits.maximumDate ? parseISO(`${limits.maximumDate}T23:59`) : undefined;
  // iOS shows an out-of-range value as the nearest limit without reporting a change.
  const value = clamp(date, { start: minimumDate ?? minTime, end: maximumDate ?? maxTime });
  return { mode, value, minimumDate, maximumDate };
}

function IosPicker(props: DateTimePickerProps) {
  const { title, mode, onConfirm, onCancel } = props;
  const { isDark } = useTheme();
  const options = getPickerOptions(props);
  const [value, setValue] = useState(options.value);

  return (
    <Dialog title={title} onClose={onCancel}>
      <SystemPicker
        {...options}
        value={value}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onConfirm(format(value, VALUE_PATTERNS[mode]))} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}

/** Uses the imperative API: the library's component resets the member's selection whenever a callback changes. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(format(date, VALUE_PATTERNS[mode])));
  const handleCancel = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() => {
    const options = getPickerOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      // A date years ago, such as a birth date, is too far to reach month by month.
      startOnYearSelection: mode === 'date' && differenceInYears(Date.now(), options.value) > 0,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
