import { dehydrate, QueryClient } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type { OwnAccount, OwnProfile, Rules } from '@/api/generated';
import { hydrateStores } from '@/platform/persistedStore';
import { mockApi } from './api';
import { buildOwnAccount, buildOwnProfile } from './builders/profile';
import { buildRules } from './builders/rules';
import { createFakeNetwork, createFakeServices, createMemoryStorage, type ServiceOverrides } from './fakes/services';
import { resetStores } from './fakes/zustand';

export const SESSION_TOKEN = 'session-token';

export interface DeviceOptions {
  /** Overrides for the member's profile, or `null` for an account that has not completed onboarding. */
  profile?: Partial<OwnProfile> | null;
  account?: Partial<OwnAccount>;
  rules?: Partial<Rules>;
  isSignedOut?: boolean;
  isOffline?: boolean;
  services?: ServiceOverrides;
}

// In simulated time. Long enough for a query's retry and for a debounced input.
configure({ asyncUtilTimeout: 3000 });

/** Lasts for one test, so a store that is set before rendering keeps its state, and a second render is a restart. */
let keyValueStorage = createMemoryStorage();

beforeEach(async () => {
  resetStores();
  keyValueStorage = createMemoryStorage();
  await hydrateStores(keyValueStorage);
});

/** Stores what an earlier online start would have cached, unless the test has made such a start. */
async function seedQueryCache(account: OwnAccount, rules: Rules): Promise<void> {
  if ((await keyValueStorage.getItem('queryCache'))?.includes('getOwnAccount')) return;
  const queryClient = new QueryClient();
  queryClient.setQueryData(['getOwnAccount'], account);
  queryClient.setQueryData(['getRules'], rules);
  const buster = Constants.expoConfig?.version ?? '';
  const cache = { buster, timestamp: Date.now(), clientState: dehydrate(queryClient) };
  await keyValueStorage.setItem('queryCache', JSON.stringify(cache));
}

/** Moves the simulated clock, running the timers and promises that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Builds the services of a fake phone, and mocks `getOwnAccount` and `getRules` for its member. */
export async function setUpDevice({ profile, isSignedOut, isOffline, ...options }: DeviceOptions) {
  const account = buildOwnAccount({ profile: profile === null ? null : buildOwnProfile(profile), ...options.account });
  const rules = buildRules(options.rules);
  mockApi('getOwnAccount', account);
  mockApi('getRules', rules);
  if (isOffline) await seedQueryCache(account, rules);

  const network = createFakeNetwork(!isOffline);
  const services = jest.mocked(createFakeServices({ keyValueStorage, network, ...options.services }));
  if (!isSignedOut) services.tokenStorage.readToken.mockResolvedValue(SESSION_TOKEN);

  async function setOnline(isOnline: boolean) {
    await act(async () => network.setOnline(isOnline));
    // Lets the socket connect.
    await advanceTime(0);
  }

  return { services, setOnline };
}
