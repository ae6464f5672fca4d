import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '@/api/errorMessages';
import type { ProposalDefaults } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { addDaysToDate, getDeviceTimeZone, getToday } from '@/lib/dates';
import { getLocalDateTime, parseLocalDateTime } from '@/lib/timeZones';
import { PROPOSAL_ERROR_MESSAGES } from './proposalErrorMessages';
import { useSendProposal } from './proposalQueries';
import { createProposalSchema, type ProposalFormValues } from './proposalSchema';

export interface ProposalFormOptions {
  matchId: string;
  defaults: ProposalDefaults;
  /** The proposal that this one replaces. */
  counteredId?: string;
  /** Earlier changes, which replace `defaults`. */
  draft: ProposalFormValues | undefined;
  onChange: (draft: ProposalFormValues) => void;
  onSent: () => void;
}

function getDefaultValues({ place, startsAt, bill }: ProposalDefaults) {
  const start = place && startsAt ? getLocalDateTime(startsAt, place.timeZone) : { date: '', time: '' };
  return { place: place ?? undefined, bill, ...start };
}

export function useProposalForm({ matchId, defaults, counteredId, draft, onChange, onSent }: ProposalFormOptions) {
  const { limits } = useRules();
  const mutation = useSendProposal(matchId, counteredId);
  const { control, handleSubmit, subscribe } = useForm<ProposalFormValues>({
    defaultValues: draft ?? getDefaultValues(defaults),
    resolver: yupResolver(createProposalSchema(limits)),
  });
  const timeZone = useWatch({ control }).place?.timeZone ?? getDeviceTimeZone();
  const today = getToday(timeZone);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && onChange({ ...values }),
      }),
    [subscribe, onChange],
  );

  function sendProposal({ place, bill, ...start }: ProposalFormValues) {
    const startsAt = parseLocalDateTime(start, place.timeZone).toISOString();
    mutation.mutate({ placeId: place.id, startsAt, bill }, { onSuccess: onSent });
  }

  return {
    control,
    timeZone,
    minimumDate: today,
    maximumDate: addDaysToDate(today, limits.proposalMaxDaysAhead),
    isSending: mutation.isPending,
    sendError: mutation.error ? getErrorMessage(mutation.error, PROPOSAL_ERROR_MESSAGES) : undefined,
    submitForm: () => void handleSubmit(sendProposal)(),
  };
}
