import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, mapPage, type Page, type TimeCursor } from '../../http/pagination.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import { selectEventIdsBetween } from './attendance.queries.ts';
import { getEventRow, lockEvents, runWithLockedEvent } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { createEventNotification, emitEventUpdate } from './eventNotification.service.ts';
import { getStartedRefusal } from './eventPolicy.ts';
import { assertHost, assertNoRefusal } from './eventValidation.ts';
import { selectInvitableMatches, selectInvitableMatchPage, upsertInvitations } from './invitation.queries.ts';
import type { InvitableMatch } from './invitation.schemas.ts';

export async function listInvitableMatches(
  context: Context,
  hostId: string,
  eventId: string,
  cursor: TimeCursor,
): Promise<Page<InvitableMatch>> {
  assertHost(await getEventRow(context, hostId, eventId), hostId);
  const rows = await selectInvitableMatchPage(context, eventId, cursor);
  const page = buildPage(rows, ({ matchedAt, profile }) => ({ time: matchedAt, id: profile.id }));
  return mapPage(page, ({ profile, status }) => ({ profile: serializeProfileSummary(context, profile), status }));
}

/** Invites all of `profileIds` or none. A member is notified of an event's invitation once. */
export function inviteMatches(context: Context, hostId: string, eventId: string, profileIds: string[]): Promise<void> {
  return runWithLockedEvent(context, hostId, eventId, async (event) => {
    assertHost(event, hostId);
    assertNoRefusal(getStartedRefusal(event, context.clock.now()));
    const matches = await selectInvitableMatches(context, eventId, profileIds);
    if (matches.length < new Set(profileIds).size) throw createNotFoundError('invitable match');

    const recipientIds = matches.filter(({ status }) => status === 'invitable').map(({ profile }) => profile.id);
    await upsertInvitations(context, eventId, recipientIds);
    await createEventNotification(context, event, { kind: 'event_invitation', recipientIds, actorId: hostId });
    await emitEventUpdate(context, eventId);
  });
}

/** Revokes the invitations between two former matches, which would keep overriding the host's preferences. */
export async function revokeInvitations(context: Context, firstId: string, secondId: string): Promise<void> {
  const eventIds = await selectEventIdsBetween(context, firstId, secondId);
  await lockEvents(eventIds);
  const where = { eventId: eventIds, profileId: [firstId, secondId], invitedAt: { [Op.ne]: null } };

  for (const invitee of await EventAttendee.findAll({ where })) {
    if (invitee.status === 'invited') await invitee.destroy();
    else await invitee.update({ invitedAt: null });
    await emitEventUpdate(context, invitee.eventId, [invitee.profileId]);
  }
}
