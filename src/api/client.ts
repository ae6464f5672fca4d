import { isAxiosError } from 'axios';
import { convertAxiosError, hasErrorCode } from './apiError';
import { client } from './generated/client.gen';
import { endSession, useSessionStore } from './sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;

export function getAuthorizationHeader(): string {
  return `Bearer ${useSessionStore.getState().token ?? ''}`;
}

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  const apiError = convertAxiosError(error);
  // A late answer to the previous member's request must not sign out the current one.
  const usedCurrentToken = isAxiosError(error) && error.config?.headers.Authorization === getAuthorizationHeader();
  if (usedCurrentToken && hasErrorCode(apiError, 'unauthorized')) endSession();
  throw apiError;
});

export function configureClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().token ?? undefined,
  });
}

/** Resolves to the response body of a generated operation. */
export async function getData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}
