import { useRules } from '@/api/rulesQuery';
import { Chip } from '@/components/Chip';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Sheet } from '@/components/Sheet';
import { useDisclosure } from '@/components/useDisclosure';
import { addDaysToDate, getToday } from '@/lib/dates';
import { formatDateFilter } from '../mapLabels';
import { useMapTimeZone } from '../mapSnapshot';

const LISTED_DAY_COUNT = 7;

interface DateFilterProps {
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DateFilter({ value, onChange }: DateFilterProps) {
  const sheet = useDisclosure();
  const timeZone = useMapTimeZone();
  const { planMaxDaysAhead } = useRules().limits;
  const today = getToday(timeZone);
  const listedDates = Array.from({ length: LISTED_DAY_COUNT }, (_, dayCount) => addDaysToDate(today, dayCount));
  const options = [undefined, ...listedDates].map((date) => ({ value: date, label: formatDateFilter(date, timeZone) }));

  function chooseDate(date: string | undefined) {
    sheet.close();
    onChange(date);
  }

  return (
    <>
      <Chip
        label={formatDateFilter(value, timeZone)}
        isSelected={value !== undefined}
        isFloating
        hasMenu
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Which day?" subtitle="See who's going and what's on.">
        <ChipRadioGroup label="Day" options={options} value={value} onChange={chooseDate} isWrapping />
        <DateTimeField
          mode="date"
          label="Further ahead"
          value={value && !listedDates.includes(value) ? value : ''}
          initialPickerValue={addDaysToDate(today, LISTED_DAY_COUNT)}
          minimumDate={today}
          maximumDate={addDaysToDate(today, planMaxDaysAhead)}
          onChange={chooseDate}
        />
      </Sheet>
    </>
  );
}
