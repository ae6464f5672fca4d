import { MODERATOR, PARTNER, PUBLIC, STAFF } from '../access.ts';
import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';

const OFFER = { title: 'Free refill', details: 'All day', validFrom: '2027-01-14', validTo: '2027-01-21' };

export const buildStaffMatrix = ({ ids, staff, staffLogin }: Fixture): Matrix => ({
  requestStaffCode: { access: PUBLIC, body: { email: 'aino@example.com' } },
  createStaffSession: { access: PUBLIC, body: staffLogin },
  getStaffSession: { access: STAFF },
  deleteStaffSession: { access: STAFF },
  listStaff: { access: MODERATOR },
  addStaff: { access: MODERATOR, body: { email: 'new@example.com', role: 'partner', placeIds: [ids.placeId] } },
  updateStaff: { access: MODERATOR, params: { id: staff.partner.id }, body: { role: 'partner', placeIds: [] } },
  removeStaff: { access: MODERATOR, params: { id: staff.partner.id } },
  listAuditEntries: { access: MODERATOR },
});

export const buildModerationMatrix = ({ ids, members, photoOwner, staffTargetIds }: Fixture): Matrix => ({
  getQueueCounts: { access: MODERATOR },
  listReports: { access: MODERATOR, query: { status: 'open' } },
  getReport: { access: MODERATOR, params: { id: staffTargetIds.messageReportId } },
  closeReport: { access: MODERATOR, params: { id: staffTargetIds.messageReportId }, body: { status: 'dismissed' } },
  removeReportedMessage: {
    access: MODERATOR,
    params: { id: staffTargetIds.messageReportId, messageId: ids.messageId },
  },
  cancelReportedEvent: { access: MODERATOR, params: { id: staffTargetIds.eventReportId } },

  searchManagedEvents: { access: MODERATOR, query: { q: 'board', hostId: members.owner.id, placeId: ids.placeId } },
  getManagedEvent: { access: MODERATOR, params: { id: ids.eventId } },
  cancelManagedEvent: { access: MODERATOR, params: { id: ids.eventId } },

  searchMembers: { access: MODERATOR },
  getMember: { access: MODERATOR, params: { id: members.owner.id } },
  listMemberReports: { access: MODERATOR, params: { id: members.owner.id } },
  suspendMember: { access: MODERATOR, params: { id: members.owner.id }, body: { reason: 'Spam' } },
  restoreMember: { access: MODERATOR, params: { id: members.suspended.id } },
  removeMemberPhoto: { access: MODERATOR, params: { id: photoOwner.id, key: photoOwner.photos[0] } },
});

export function buildVenueMatrix({ ids, position, staffTargetIds: { offerId, suggestionId } }: Fixture): Matrix {
  const params = { id: ids.placeId };
  const place = { ...position, name: 'Laituri', category: 'park', address: 'Rantatie 1' };
  return {
    listPlaceSuggestions: { access: MODERATOR, query: { status: 'pending' } },
    approvePlaceSuggestion: { access: MODERATOR, params: { id: suggestionId }, body: place },
    rejectPlaceSuggestion: { access: MODERATOR, params: { id: suggestionId } },
    searchPlacesAndCities: { access: MODERATOR, query: { q: 'aalto', ...position } },
    listManagedPlaces: { access: MODERATOR, query: { filter: 'edited' } },
    createPlace: { access: MODERATOR, body: place },
    getManagedPlace: { access: MODERATOR, params },
    updatePlace: { access: MODERATOR, params, body: place },
    setPlaceStatus: { access: MODERATOR, params, body: { status: 'hidden' } },

    listWeeklyTotals: { access: PARTNER, params },
    listPartnerOffers: { access: PARTNER, params },
    createOffer: { access: PARTNER, params, body: OFFER },
    updateOffer: { access: PARTNER, params: { id: offerId }, body: OFFER },
    endOffer: { access: PARTNER, params: { id: offerId } },
  };
}
