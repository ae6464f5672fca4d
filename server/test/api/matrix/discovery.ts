import { ACCOUNTS, MEMBERS, OWNER, UNBLOCKED } from '../access.ts';
import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';

const VIEWPORT = { bbox: '24.93,60.16,24.95,60.18' };
const PLAN_WINDOW = { date: '2027-01-20', windowStart: '14:00', windowEnd: '16:00' };

export const buildDiscoveryMatrix = ({ ids: { placeId, planId }, members, position }: Fixture): Matrix => ({
  searchLocations: { access: ACCOUNTS, query: { q: 'aalto', ...position } },
  getMapContent: { access: MEMBERS, query: { ...VIEWPORT, ...position } },
  listAreaPlaces: { access: MEMBERS, query: VIEWPORT },
  listEventMarkers: { access: MEMBERS, query: VIEWPORT },
  getPlace: { access: MEMBERS, params: { id: placeId } },
  createPlaceSuggestion: { access: MEMBERS, body: { ...position, name: 'Laituri', category: 'park' } },
  listNearbyOffers: { access: MEMBERS, query: position },
  listPlaceOffers: { access: MEMBERS, params: { id: placeId } },

  listOwnPlans: { access: MEMBERS },
  createPlan: { access: MEMBERS, body: { ...PLAN_WINDOW, placeId } },
  updatePlan: { access: OWNER, params: { id: planId }, body: PLAN_WINDOW },
  deletePlan: { access: OWNER, params: { id: planId } },
  listGoingMembers: { access: MEMBERS, params: { id: placeId } },
  listPartners: { access: MEMBERS, query: { ...VIEWPORT, ...position } },

  getProfileCard: { access: UNBLOCKED, params: { id: members.owner.id } },
  createLike: {
    access: { ...UNBLOCKED, owner: 'not_found' },
    body: { kind: 'like', profileId: members.owner.id, intent: 'friends', placeId },
  },
  listInterested: { access: MEMBERS },
});
