import * as Location from 'expo-location';
import type { LocationService, PositionResult } from '../services';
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

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),

  async requestPosition(precision) {
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { failure: 'permission_denied' };

    const isPrecise = precision === 'precise';
    const isApproximateOnly = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    if (isPrecise && isApproximateOnly) return { failure: 'approximate_only' };
    return readPositionWithTimeout(isPrecise);
  },
};
