import { useController } from 'react-hook-form';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { ControlledDateTimeField } from '@/components/form/ControlledDateTimeField';
import { FieldError } from '@/components/form/FieldError';
import { FieldPair } from '@/components/form/FieldPair';
import { TimeZoneHint } from '@/components/form/TimeZoneHint';
import { SheetBody, type SheetHeaderProps } from '@/components/Sheet';
import { PlacePickerField } from '@/features/map/PlacePickerField';
import { formatDay } from '@/lib/dates';
import { BillField } from './BillField';
import { useProposalForm, type ProposalFormOptions } from './useProposalForm';

const INITIAL_PICKER_TIME = '18:00';

export interface ProposalFormProps extends ProposalFormOptions {
  header: SheetHeaderProps;
  partnerName: string;
}

export function ProposalForm({ header, partnerName, ...options }: ProposalFormProps) {
  const isOnline = useIsOnline();
  const { control, timeZone, minimumDate, maximumDate, isSending, sendError, submitForm } = useProposalForm(options);
  const place = useController({ control, name: 'place', rules: { deps: ['date', 'time'] } });

  const footer = (
    <ActionBar note={isOnline ? undefined : 'You need a connection to send a suggestion.'}>
      <FieldError message={sendError} />
      <Button label="Send suggestion" isDisabled={!isOnline} isLoading={isSending} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <SheetBody {...header} footer={footer}>
      <PlacePickerField
        value={place.field.value ?? null}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      <FieldPair>
        <ControlledDateTimeField
          mode="date"
          label="Date"
          control={control}
          name="date"
          dependentNames={['time']}
          formatValue={(value) => formatDay(value, timeZone)}
          initialPickerValue={minimumDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
        />
        <ControlledDateTimeField
          mode="time"
          label="Time"
          control={control}
          name="time"
          dependentNames={['date']}
          initialPickerValue={INITIAL_PICKER_TIME}
        />
      </FieldPair>
      <TimeZoneHint timeZone={timeZone} />
      <BillField control={control} partnerName={partnerName} />
    </SheetBody>
  );
}
