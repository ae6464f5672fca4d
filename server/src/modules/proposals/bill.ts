import type { Bill } from '../profiles/profile.schemas.ts';

const OPPOSITE_BILL: Record<Bill, Bill> = { treat: 'invited', split: 'split', invited: 'treat' };

/** Converts `bill`, which is stored from the proposer's or host's side, to the viewer's side. */
export function getViewerBill(bill: Bill, isOrganizer: boolean): Bill {
  return isOrganizer ? bill : OPPOSITE_BILL[bill];
}

/** The arrangement that fits both preferences, otherwise a split. */
export function getDefaultBill(viewerPreference: Bill, partnerPreference: Bill): Bill {
  return OPPOSITE_BILL[viewerPreference] === partnerPreference ? viewerPreference : 'split';
}
