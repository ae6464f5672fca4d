import type { Offer } from '@/api/generated';
import { formatDate } from '@/lib/dates';

const FINAL_DAY_LABELS = ['Ends today', 'Ends tomorrow'];

export function isEndingSoon({ remainingDayCount }: Offer): boolean {
  return remainingDayCount < FINAL_DAY_LABELS.length;
}

export function formatOfferEnd({ remainingDayCount, validTo }: Offer): string {
  return FINAL_DAY_LABELS[remainingDayCount] ?? `Until ${formatDate(validTo, 'd MMM')}`;
}
