import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { createReport, type ReportCreation, type ReportReason } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation';
import { createTextSchema } from '@/lib/validation';

export type ReportTarget = Pick<ReportCreation, 'targetType' | 'targetId'>;
export type ReportValues = Pick<ReportCreation, 'reason' | 'details'>;

function createReportSchema(detailsMaxLength: number) {
  return object({
    reason: string<ReportReason>().required('Choose a reason'),
    details: createTextSchema(detailsMaxLength).when('reason', {
      is: 'other',
      then: (schema) => schema.required('Tell us a little about what happened'),
    }),
  });
}

export function useReportForm(target: ReportTarget) {
  const detailsMaxLength = useRules().limits.reportDetailsMaxLength;
  const { control, handleSubmit, formState } = useForm<ReportValues>({
    resolver: yupResolver(createReportSchema(detailsMaxLength)),
    defaultValues: { details: '' },
  });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: ReportValues) => createReport({ body: { ...target, ...values } }),
  });
  useDiscardConfirmation(formState.dirtyFields.details === true && !isSuccess);

  return {
    control,
    detailsMaxLength,
    sendReport: () => void handleSubmit((values) => mutate(values))(),
    isSending: isPending,
    isSent: isSuccess,
  };
}
