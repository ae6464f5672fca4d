import * as Location from 'expo-location';
import type { LocationService, PositionFailure, PositionPrecision, PositionResult } from '../services';
import { getPermissionStatus } from './permissions';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 5 * 60 * 1000;

interface ReadOptions {
  precision: PositionPrecision;
  /** Android's offer to turn location services on. */
  mayShowUserSettingsDialog: boolean;
}

async function readPosition({ precision, ...options }: ReadOptions): Promise<PositionResult> {
  const isPrecise = precision === 'precise';
  const cachedPosition = isPrecise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
  const accuracy = isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const { coords } = cachedPosition ?? (await Location.getCurrentPositionAsync({ ...options, accuracy }));
  return { position: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 } };
}

/** expo-location has no timeout of its own, and a request without a signal can wait indefinitely. */
function readPositionWithTimeout(options: ReadOptions): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'timeout' }), POSITION_TIMEOUT_MS);
    readPosition(options)
      .then(resolve, () => resolve({ failure: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

function findPermissionFailure(
  { granted, ios, android }: Location.LocationPermissionResponse,
  precision: PositionPrecision,
): PositionFailure | undefined {
  if (!granted) return 'permission_denied';
  const isApproximateOnly = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return precision === 'precise' && isApproximateOnly ? 'approximate_only' : undefined;
}

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),

  async getPosition(precision) {
    const failure = findPermissionFailure(await Location.getForegroundPermissionsAsync(), precision);
    return failure ? { failure } : readPositionWithTimeout({ precision, mayShowUserSettingsDialog: false });
  },

  async requestPosition(precision) {
    // Android pauses the app for a permission request, even for a granted one.
    if (findPermissionFailure(await Location.getForegroundPermissionsAsync(), precision)) {
      const failure = findPermissionFailure(await Location.requestForegroundPermissionsAsync(), precision);
      if (failure) return { failure };
    }
    return readPositionWithTimeout({ precision, mayShowUserSettingsDialog: true });
  },
};
