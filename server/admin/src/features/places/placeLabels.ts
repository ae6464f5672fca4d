import type { ManagedPlace } from '../../api/generated';
import { CATEGORY_STYLES } from '../../design/categories.ts';
import { joinDetails } from '../../lib/text.ts';

/** What search results, assigned places and managed places have in common. */
export type ListedPlace = Pick<ManagedPlace, 'id' | 'name' | 'category' | 'address'> & Partial<ManagedPlace>;

export function formatPlaceDetails({ category, address, cityName = null }: ListedPlace): string {
  return joinDetails(CATEGORY_STYLES[category].label, address, cityName);
}
