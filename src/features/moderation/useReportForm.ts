import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { createReport, type ReportCreation, type ReportReason } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation';
import { createTextSchema } from '@/lib/validation';

export type ReportTarget = Pick<ReportCreation, 'targetType' | 'targetId'>;
export type ReportFormState = ReturnType<typeof useReportForm>;

function createDetailsSchema(maxLength: number, isRequired: boolean) {
  const details = createTextSchema(maxLength);
  return object({ details: isRequired ? details.required('Tell us a little about what happened') : details });
}

export function useReportForm({ targetType, targetId }: ReportTarget) {
  const detailsMaxLength = useRules().limits.reportDetailsMaxLength;
  const [reason, setReason] = useState<ReportReason>();
  const areDetailsRequired = reason === 'other';
  const { control, handleSubmit, clearErrors, formState } = useForm({
    resolver: yupResolver(createDetailsSchema(detailsMaxLength, areDetailsRequired)),
    defaultValues: { details: '' },
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const report = useMutation({ mutationFn: (body: ReportCreation) => createReport({ body }), onSuccess: allowLeaving });

  const submitForm = handleSubmit(({ details }) => {
    if (reason) report.mutate({ targetType, targetId, reason, details });
  });

  return {
    reason,
    setReason: (newReason: ReportReason | undefined) => {
      clearErrors();
      setReason(newReason);
    },
    control,
    detailsMaxLength,
    areDetailsRequired,
    sendReport: () => void submitForm(),
    isSending: report.isPending,
    isSent: report.isSuccess,
  };
}
