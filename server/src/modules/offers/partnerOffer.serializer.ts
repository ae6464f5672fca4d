import type { OfferRow } from './partnerOffer.queries.ts';
import type { PartnerOffer } from './partnerOffer.schemas.ts';

/** `today` is the date in the place's time zone. */
export function getOfferStatus({ validFrom, validTo, endedAt }: OfferRow, today: string): PartnerOffer['status'] {
  if (endedAt || validTo < today) return 'ended';
  return validFrom > today ? 'scheduled' : 'active';
}

export function serializePartnerOffer(offer: OfferRow, today: string): PartnerOffer {
  const { id, title, details, validFrom, validTo, createdAt } = offer;
  const status = getOfferStatus(offer, today);
  return { id, title, details, validFrom, validTo, status, createdAt: createdAt.toISOString() };
}
