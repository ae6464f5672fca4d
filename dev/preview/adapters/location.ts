import type { LocationService } from '@/platform/services';
import { updateDevice, useDeviceStore } from '../deviceStore';

const PRECISE_ACCURACY_METERS = 10;
const APPROXIMATE_ACCURACY_METERS = 3000;

export const location: LocationService = {
  async getPermission() {
    const { locationAccess } = useDeviceStore.getState();
    return locationAccess === 'denied' || locationAccess === 'undetermined' ? locationAccess : 'granted';
  },
  async getPosition(precision) {
    const { locationAccess, position } = useDeviceStore.getState();
    if (locationAccess === 'denied' || locationAccess === 'undetermined') return { failure: 'permission_denied' };
    if (locationAccess === 'unavailable' || locationAccess === 'timeout') return { failure: locationAccess };

    const isApproximate = locationAccess === 'approximate';
    if (isApproximate && precision === 'precise') return { failure: 'approximate_only' };
    const accuracyMeters = isApproximate ? APPROXIMATE_ACCURACY_METERS : PRECISE_ACCURACY_METERS;
    return { position: { lat: position.lat, lng: position.lng, accuracyMeters } };
  },
  requestPosition(precision) {
    if (useDeviceStore.getState().locationAccess === 'undetermined') updateDevice({ locationAccess: 'precise' });
    return location.getPosition(precision);
  },
};
