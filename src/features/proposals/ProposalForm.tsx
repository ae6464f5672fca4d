import { useController } from 'react-hook-form';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/Hint';
import { Column, Row } from '@/components/layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PlacePickerField } from '@/features/map/PlacePickerField';
import { formatBill } from '@/features/meetups/meetupLabels';
import { formatDay, formatTimeZone, getDeviceTimeZone } from '@/lib/dates';
import { useProposalForm, type ProposalFormOptions } from './useProposalForm';

const INITIAL_PICKER_TIME = '18:00';

export function ProposalForm({ partnerName, ...options }: ProposalFormOptions & { partnerName: string }) {
  const isOnline = useIsOnline();
  const { control, timeZone, minimumDate, maximumDate, isSending, sendError, submitForm } = useProposalForm(options);
  const place = useController({ control, name: 'place', rules: { deps: ['date', 'time'] } });
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time', rules: { deps: 'date' } });
  const bill = useController({ control, name: 'bill' });
  const billOptions = [
    { value: 'treat', label: formatBill('treat', partnerName) },
    { value: 'split', label: 'Split' },
    { value: 'invited', label: formatBill('invited', partnerName) },
  ] as const;

  return (
    <>
      <PlacePickerField
        value={place.field.value ?? null}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <DateTimeField
            mode="date"
            label="Date"
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
            formatValue={(value) => formatDay(value, timeZone)}
            initialPickerValue={minimumDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
          />
        </Column>
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label="Time"
            value={time.field.value}
            onChange={time.field.onChange}
            error={time.fieldState.error?.message}
            initialPickerValue={INITIAL_PICKER_TIME}
          />
        </Column>
      </Row>
      {timeZone !== getDeviceTimeZone() && (
        <Hint icon="globe-outline" text={`This is in ${formatTimeZone(timeZone)}.`} />
      )}
      <Field label="The bill">
        <SegmentedControl
          label="The bill"
          options={billOptions}
          value={bill.field.value}
          onChange={bill.field.onChange}
        />
      </Field>
      <FieldError message={sendError} />
      {!isOnline && <Hint icon="cloud-offline-outline" text="You need a connection to send a suggestion." />}
      <Button label="Send suggestion" isDisabled={!isOnline} isLoading={isSending} onPress={submitForm} />
    </>
  );
}
