import { formatDate, formatLocalTime, formatShortDateTime } from '@/lib/dates';
import { splitDateTime } from '@/lib/timeZones';
import { useServices, type DateTimePickerProps } from '@/platform/services';
import { useDisclosure } from '../useDisclosure';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const MODE_DEFAULTS = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    format: (date: string) => formatDate(date, 'EEE d MMM yyyy'),
  },
  time: { icon: 'time-outline', placeholder: 'Choose a time', format: formatLocalTime },
  datetime: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    format: (value: string) => formatShortDateTime(splitDateTime(value)),
  },
} as const;

interface DateTimeFieldProps extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, by `mode`, or empty. */
  value: string;
  /** Where the picker opens while `value` is empty. */
  initialPickerValue?: string;
  onChange: (value: string) => void;
  formatValue?: (value: string) => string;
}

export function DateTimeField({
  mode,
  value,
  initialPickerValue = value,
  onChange,
  formatValue = MODE_DEFAULTS[mode].format,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  const { icon, placeholder } = MODE_DEFAULTS[mode];

  return (
    <>
      <PickerField
        {...field}
        icon={icon}
        placeholder={placeholder}
        text={value ? formatValue(value) : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          initialValue={value || initialPickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={picker.close}
          onConfirm={(pickedValue) => {
            picker.close();
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
