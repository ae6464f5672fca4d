import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { mixed, object, string } from 'yup';
import type { Bill, PlaceSummary, Rules } from '@/api/generated';
import { parseLocalDateTime, type LocalDateTime } from '@/lib/timeZones';

/** `date` and `time` are in the time zone of `place`. */
export interface ProposalFormValues extends LocalDateTime {
  place: PlaceSummary;
  bill: Bill;
}

function findStartError({ place, date, time }: Partial<ProposalFormValues>, limits: Rules['limits']) {
  if (!place || !date || !time) return undefined;
  const now = new Date();
  const startsAt = parseLocalDateTime({ date, time }, place.timeZone);
  const earliest = addMinutes(now, limits.proposalMinLeadMinutes);
  if (startsAt < earliest) {
    return { path: 'time', message: `Choose a time at least ${formatDistanceStrict(earliest, now)} from now` };
  }
  if (startsAt > addHours(now, limits.proposalMaxDaysAhead * 24)) {
    return { path: 'date', message: `Choose a time within ${limits.proposalMaxDaysAhead} days` };
  }
  return undefined;
}

export function createProposalSchema(limits: Rules['limits']) {
  return object({
    place: mixed<PlaceSummary>().required('Choose where to meet'),
    date: string().required('Choose a day'),
    time: string().required('Choose when to meet'),
    bill: mixed<Bill>().required(),
  }).test('startRange', (values, { createError }) => {
    const error = findStartError(values, limits);
    return error ? createError(error) : true;
  });
}
