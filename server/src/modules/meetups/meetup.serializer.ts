import type { Context } from '../../context.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import { getViewerBill } from '../proposals/bill.ts';
import { COIN_REWARDS, LIMITS } from '../rules/rules.constants.ts';
import { findCheckinClosedError } from './checkinRules.ts';
import { getCheckinWindow, getMeetupStatus } from './checkinWindow.ts';
import type { MeetupDetailRow, MeetupSummaryRow } from './meetup.queries.ts';
import type { MeetupAction, MeetupDetail, MeetupSummary } from './meetup.schemas.ts';

export function serializeMeetupSummary(context: Context, row: MeetupSummaryRow): MeetupSummary {
  const { event } = row;
  return {
    id: row.id,
    threadId: row.threadId,
    status: getMeetupStatus(row, context.clock.now()),
    place: row.place,
    startsAt: row.startsAt.toISOString(),
    partner: row.partner && serializeProfileSummary(context, row.partner),
    event: event && { id: event.id, title: event.title, endsAt: new Date(event.endsAt).toISOString() },
  };
}

function listMeetupActions(row: MeetupDetailRow, viewerId: string, now: Date): MeetupAction[] {
  if (!row.partner && !row.event) return [];
  const actions: MeetupAction[] = ['open_chat'];
  if (row.partner && getMeetupStatus(row, now) === 'scheduled') actions.push('cancel');
  if (!(viewerId in row.checkins) && !findCheckinClosedError(row, now)) actions.push('check_in');
  return actions;
}

export function serializeMeetupDetail(context: Context, row: MeetupDetailRow, viewerId: string): MeetupDetail {
  const { opensAt, closesAt } = getCheckinWindow(row.startsAt);
  return {
    ...serializeMeetupSummary(context, row),
    intent: row.intent,
    bill: getViewerBill(row.bill, row.organizerId === viewerId),
    createdAt: row.createdAt.toISOString(),
    otherParticipants: row.otherParticipants.map((participant) => ({
      profile: serializeProfileSummary(context, participant),
      isOrganizer: participant.id === row.organizerId,
      isCheckedIn: participant.id in row.checkins,
    })),
    checkedInAt: row.checkins[viewerId] ?? null,
    checkinOpensAt: opensAt.toISOString(),
    checkinClosesAt: closesAt.toISOString(),
    checkinRadiusMeters: LIMITS.checkinRadiusMeters,
    checkinReward: COIN_REWARDS.checkin,
    allowedActions: listMeetupActions(row, viewerId, context.clock.now()),
  };
}
