import { HOST, MEMBERS, UNBLOCKED } from '../access.ts';
import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';

export function buildEventMatrix({ ids, members, eventCreation, position }: Fixture): Matrix {
  const params = { id: ids.eventId };
  const fullEventParams = { id: ids.fullEventId };
  return {
    listNearbyEvents: { access: MEMBERS, query: position },
    listOwnEvents: { access: MEMBERS, query: { role: 'joined' } },
    listPlaceEvents: { access: MEMBERS, params: { id: ids.placeId } },
    listSharedEvents: { access: MEMBERS, params: { id: members.owner.id } },
    getEvent: { access: UNBLOCKED, params },

    createEvent: { access: MEMBERS, body: eventCreation },
    updateEvent: { access: HOST, params, body: { title: 'Chess and buns' } },
    cancelEvent: { access: HOST, params },
    removeEventAttendee: { access: HOST, params: { ...params, profileId: members.match.id } },
    listInvitableMatches: { access: HOST, params },
    createEventInvitations: { access: HOST, params: fullEventParams, body: { profileIds: [members.match.id] } },

    joinEvent: { access: UNBLOCKED, params },
    leaveEvent: { access: { ...UNBLOCKED, owner: 'forbidden' }, params },
    declineEventInvitation: { access: UNBLOCKED, params },
    joinEventWaitlist: { access: UNBLOCKED, params: fullEventParams },
    leaveEventWaitlist: { access: UNBLOCKED, params: fullEventParams },
  };
}
