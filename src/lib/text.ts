/** Counts the way the server does: code points, after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize()).length;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a subtitle: "Café · 0.5 km". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `distanceKm` is already rounded by the server. The space does not break. */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm < 100 ? distanceKm : Math.round(distanceKm)}\u00A0km`;
}
