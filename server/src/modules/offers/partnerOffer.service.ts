import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { getCreationSortKey } from '../../http/pagination.ts';
import { getLocalDate } from '../../lib/dates.ts';
import { recordAction } from '../staff/audit.service.ts';
import { getAssignedPlace } from '../staff/staff.service.ts';
import { offerErrors } from './offer.errors.ts';
import { Offer } from './offer.model.ts';
import { selectOfferHistory } from './partnerOffer.queries.ts';
import type { OfferFields } from './partnerOffer.schemas.ts';
import { getOfferStatus, serializePartnerOffer } from './partnerOffer.serializer.ts';

/** Throws `not_found` unless the place is the partner's. Returns the current date in its time zone. */
async function authorizePlace(context: Context, staffId: string, placeId: string): Promise<{ today: string }> {
  const { timeZone } = await getAssignedPlace(context, staffId, placeId);
  return { today: getLocalDate(context.clock.now(), timeZone) };
}

async function lockEditableOffer(context: Context, staffId: string, offerId: string) {
  const offer = await Offer.findByPk(offerId, { lock: true });
  if (!offer) throw createNotFoundError('offer');
  const { today } = await authorizePlace(context, staffId, offer.placeId);
  if (getOfferStatus(offer, today) === 'ended') throw offerErrors.create('offer_ended', `offer (${offerId}) has ended`);
  return { offer, today };
}

function assertEndNotPast({ validTo }: OfferFields, today: string): void {
  if (validTo < today) throw offerErrors.create('offer_end_in_past', `validTo (${validTo}) precedes today (${today})`);
}

/** Newest first. */
export async function listPartnerOffers(context: Context, staffId: string, placeId: string, cursor: TimeCursor) {
  const { today } = await authorizePlace(context, staffId, placeId);
  const rows = await selectOfferHistory(context, placeId, cursor);
  const offers = rows.map((row) => serializePartnerOffer(row, today));
  return buildBoundedPage(offers, getCreationSortKey);
}

export function createOffer(context: Context, staffId: string, placeId: string, fields: OfferFields) {
  return context.database.runInTransaction(async () => {
    const { today } = await authorizePlace(context, staffId, placeId);
    assertEndNotPast(fields, today);
    const offer = await Offer.create({ ...fields, placeId, createdAt: context.clock.now() });
    await recordAction(context, staffId, 'create_offer', { offerId: offer.id, placeId });
    return serializePartnerOffer(offer, today);
  });
}

export function updateOffer(context: Context, staffId: string, offerId: string, fields: OfferFields): Promise<void> {
  return context.database.runInTransaction(async () => {
    const { offer, today } = await lockEditableOffer(context, staffId, offerId);
    assertEndNotPast(fields, today);
    await offer.update(fields);
    await recordAction(context, staffId, 'update_offer', { offerId, placeId: offer.placeId });
  });
}

export function endOffer(context: Context, staffId: string, offerId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    const { offer } = await lockEditableOffer(context, staffId, offerId);
    await offer.update({ endedAt: context.clock.now() });
    await recordAction(context, staffId, 'end_offer', { offerId, placeId: offer.placeId });
  });
}
