import * as Location from 'expo-location';
import { buildPermission } from '@test/builders/permission';
import { location } from './location';

jest.mock('expo-location');
const expoLocation = jest.mocked(Location);

function buildLocation(latitude: number): Location.LocationObject {
  const coords = {
    latitude,
    longitude: 25,
    accuracy: 12,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  return { coords, timestamp: Date.now() };
}

beforeEach(() => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission({ granted: false }));
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission());
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(buildLocation(59));
  expoLocation.getCurrentPositionAsync.mockResolvedValue(buildLocation(60));
});

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(permission));
  expect(await location.getPermission()).toBe(expected);
});

it('takes a fresh, high-accuracy position for a precise request', async () => {
  expect(await location.requestPosition('precise')).toEqual({ position: { lat: 60, lng: 25, accuracyMeters: 12 } });
  expect(expoLocation.getCurrentPositionAsync.mock.lastCall?.[0]?.accuracy).toBe(Location.Accuracy.High);
});

it('reuses a recent position for an approximate request', async () => {
  expect((await location.requestPosition('approximate')).position?.lat).toBe(59);
});

it('takes a fresh position when there is no recent one', async () => {
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expect((await location.requestPosition('approximate')).position?.lat).toBe(60);
});

it('does not request a permission that is already granted', async () => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission());
  await location.requestPosition('precise');
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('fails getPosition without requesting a missing permission', async () => {
  expect(await location.getPosition('approximate')).toEqual({ failure: 'permission_denied' });
});

it.each([
  ['getPosition', false],
  ['requestPosition', true],
] as const)('lets %s offer to turn location services on: %s', async (methodName, expected) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission());
  await location[methodName]('precise');
  expect(expoLocation.getCurrentPositionAsync.mock.lastCall?.[0]?.mayShowUserSettingsDialog).toBe(expected);
});

it('fails with permission_denied when the member refuses', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission({ granted: false }));
  expect(await location.requestPosition('approximate')).toEqual({ failure: 'permission_denied' });
});

describe.each([{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }] as const)(
  'with the permission %j',
  (details) => {
    beforeEach(() => {
      expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ ...buildPermission(), ...details });
    });

    it('fails a precise request with approximate_only', async () => {
      expect(await location.requestPosition('precise')).toEqual({ failure: 'approximate_only' });
    });

    it('answers an approximate request', async () => {
      expect((await location.requestPosition('approximate')).position?.lat).toBe(59);
    });
  },
);

it('fails with unavailable when location services are off', async () => {
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.requestPosition('precise')).toEqual({ failure: 'unavailable' });
});

it('fails with timeout after 15 seconds', async () => {
  expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.requestPosition('precise');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ failure: 'timeout' });
});
