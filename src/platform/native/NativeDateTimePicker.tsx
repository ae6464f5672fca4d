import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useTheme } from '@/design/theme';
import { joinDateTime, splitDateTime } from '@/lib/timeZones';
import type { DateTimePickerProps } from '../services';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

/** The system pickers take `Date`s in the phone's zone. Noon and a fixed day avoid daylight-saving gaps. */
function getPickerOptions({ mode, initialValue, ...limits }: DateTimePickerProps) {
  const dateTimeByMode = { date: `${initialValue}T12:00`, time: `2000-01-01T${initialValue}`, datetime: initialValue };
  const date = parseISO(dateTimeByMode[mode]);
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
function AndroidDialog(props: DateTimePickerProps & { mode: 'date' | 'time' }) {
  const { mode, onConfirm, onCancel } = props;
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(format(date, VALUE_PATTERNS[mode])));
  const handleCancel = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() => {
    const options = getPickerOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      mode,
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

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function AndroidPicker({ mode, ...props }: DateTimePickerProps) {
  const [date, setDate] = useState<string>();
  if (mode !== 'datetime') return <AndroidDialog {...props} mode={mode} />;

  const initial = splitDateTime(props.initialValue);
  if (!date) return <AndroidDialog {...props} mode="date" initialValue={initial.date} onConfirm={setDate} />;
  return (
    <AndroidDialog
      mode="time"
      title={props.title}
      initialValue={initial.time}
      onConfirm={(time) => props.onConfirm(joinDateTime({ date, time }))}
      onCancel={props.onCancel}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
