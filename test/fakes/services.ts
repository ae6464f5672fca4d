import type { KeyValueStorage, PlatformServices, TokenStorage } from '@/platform/services';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { API_URL } from '../api';
import { HELSINKI_CENTER } from '../builders/place';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';

type ServiceGroup = 'location' | 'photoLibrary' | 'shareSheet' | 'reminders';

export type ServiceOverrides = Partial<Omit<PlatformServices, ServiceGroup>> & {
  [Group in ServiceGroup]?: Partial<PlatformServices[Group]>;
};

const POSITION = { ...HELSINKI_CENTER, accuracyMeters: 10 };

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
  };
}

export function createFakeTokenStorage(): TokenStorage {
  let tokensToRevoke: string[] = [];
  return {
    readToken: jest.fn(async () => null),
    writeToken: jest.fn(async () => {}),
    readTokensToRevoke: jest.fn(async () => tokensToRevoke),
    writeTokensToRevoke: jest.fn(async (tokens) => {
      tokensToRevoke = tokens;
    }),
  };
}

export function createFakeNetwork(isInitiallyOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** A phone in central Helsinki that grants every permission. Each function is a `jest.fn`. */
export function createFakeServices(overrides: ServiceOverrides = {}): PlatformServices {
  return {
    apiUrl: API_URL,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    tokenStorage: createFakeTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    network: createFakeNetwork(true),
    pushGateway: new FakePushGateway(),
    addCalendarEntry: jest.fn(async () => 'opened'),
    openDirections: jest.fn(async () => {}),
    deleteLocalFiles: jest.fn(),
    openSettings: jest.fn(async () => {}),
    ...overrides,
    location: {
      getPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ position: POSITION })),
      requestPosition: jest.fn(async () => ({ position: POSITION })),
      ...overrides.location,
    },
    photoLibrary: {
      pickPhotos: jest.fn(async () => ['file:///photos/picked.jpg']),
      buildUploadBody: jest.fn(async () => new FormData()),
      ...overrides.photoLibrary,
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareDownload: jest.fn(async () => {}), ...overrides.shareSheet },
    reminders: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      replaceReminders: jest.fn(async () => {}),
      clearReminders: jest.fn(async () => {}),
      onOpen: jest.fn(() => () => {}),
      ...overrides.reminders,
    },
  };
}
