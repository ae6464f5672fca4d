import type { MeetupSummary, OwnPlan } from '@/api/generated';
import type { QueryState } from '@/components/QueryView';
import { useUpcomingMeetups } from '@/features/meetups/meetupQueries';
import { formatInstantDay } from '@/lib/dates';
import { useOwnPlans } from './planQueries';

export type AgendaEntry = (OwnPlan & { kind: 'plan' }) | (MeetupSummary & { kind: 'meetup' });

export interface AgendaDay {
  title: string;
  entries: AgendaEntry[];
}

/** Soonest first, grouped by the day at each place. */
function buildAgenda(plans: OwnPlan[], meetups: MeetupSummary[]): AgendaDay[] {
  const sortedEntries = [
    ...meetups.map((meetup): AgendaEntry => ({ ...meetup, kind: 'meetup' })),
    ...plans.map((plan): AgendaEntry => ({ ...plan, kind: 'plan' })),
  ].sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));

  const entriesByTitle = new Map<string, AgendaEntry[]>();
  for (const entry of sortedEntries) {
    const title = formatInstantDay(entry.startsAt, entry.place.timeZone);
    entriesByTitle.set(title, [...(entriesByTitle.get(title) ?? []), entry]);
  }
  return [...entriesByTitle].map(([title, entries]) => ({ title, entries }));
}

/** The member's upcoming plans and meetups as one list. */
export function useAgenda() {
  const plansQuery = useOwnPlans();
  const meetupsQuery = useUpcomingMeetups();
  const agendaQuery: QueryState<AgendaDay[]> = {
    data: plansQuery.data && meetupsQuery.data && buildAgenda(plansQuery.data, meetupsQuery.data),
    error: plansQuery.error ?? meetupsQuery.error,
    refetch: () => Promise.all([plansQuery.refetch(), meetupsQuery.refetch()]),
  };
  return { agendaQuery, meetupsQuery };
}
