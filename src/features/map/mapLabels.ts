import type { MapPlace } from '@/api/generated';
import { CATEGORY_STYLES } from '@/design/categories';

export function formatGoingCount(goingCount: number): string {
  return `${goingCount} going`;
}

/** At most four characters, to fit a cluster marker. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 1_000_000 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1_000_000)}M`;
}

/** "Café Aalto, Café, 5 going", for screen readers. */
export function describePlace({ name, category, goingCount }: MapPlace): string {
  const description = `${name}, ${CATEGORY_STYLES[category].label}`;
  return goingCount > 0 ? `${description}, ${formatGoingCount(goingCount)}` : description;
}
