import * as Location from 'expo-location';
import type { LocationService, PositionFailure, PositionResult } from '../services';
import { getPermissionStatus } from './permissions';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 5 * 60 * 1000;

async function readPosition(isPrecise: boolean): Promise<PositionResult> {
  const cachedPosition = isPrecise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
  const accuracy = isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const { coords } = cachedPosition ?? (await Location.getCurrentPositionAsync({ accuracy }));
  return { position: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 } };
}

/** expo-location has no timeout of its own, and a request without a signal can wait indefinitely. */
function readPositionWithTimeout(isPrecise: boolean): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'timeout' }), POSITION_TIMEOUT_MS);
    readPosition(isPrecise)
      .then(resolve, () => resolve({ failure: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

function findPermissionFailure(
  { granted, ios, android }: Location.LocationPermissionResponse,
  isPrecise: boolean,
): PositionFailure | undefined {
  if (!granted) return 'permission_denied';
  const isApproximateOnly = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isPrecise && isApproximateOnly ? 'approximate_only' : undefined;
}

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),

  async requestPosition(precision) {
    const isPrecise = precision === 'precise';
    // Android pauses the app for a permission request, even for a granted one.
    if (findPermissionFailure(await Location.getForegroundPermissionsAsync(), isPrecise)) {
      const failure = findPermissionFailure(await Location.requestForegroundPermissionsAsync(), isPrecise);
      if (failure) return { failure };
    }
    return readPositionWithTimeout(isPrecise);
  },
};
