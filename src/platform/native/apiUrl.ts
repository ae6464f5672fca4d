const DEVELOPMENT_API_PORT = 3000;

/**
 * Returns the address from app.config.ts. A development build has none by default and uses the computer that runs
 * Metro (`hostUri`), since `localhost` would be the phone itself.
 */
export function resolveApiUrl({ extra, hostUri }: { extra?: { apiUrl?: string }; hostUri?: string }): string {
  if (extra?.apiUrl) return extra.apiUrl;
  if (!hostUri) throw new Error('API_URL must be set for a build that does not load from Metro');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
