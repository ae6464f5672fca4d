export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
