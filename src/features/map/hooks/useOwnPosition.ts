import { useState } from 'react';
import { confirmAction } from '@/components/ConfirmationHost';
import { showErrorToast } from '@/components/ToastHost';
import type { MapCamera } from '@/platform/mapView';
import { useServices } from '@/platform/services';
import { NEIGHBORHOOD_ZOOM } from '../mapGeometry';
import { savePosition, useLastPosition } from '../useDistanceOrigin';

export function useOwnPosition(moveCamera: (camera: MapCamera) => void) {
  const { location, openSettings } = useServices();
  const ownPosition = useLastPosition();
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: 'Location is off',
      message: 'Allow location for Samespot in Settings to see where you are. Other people never see it.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSettings();
  }

  async function showOwnPosition() {
    setIsLocating(true);
    const { position, failure } = await location.requestPosition('approximate');
    setIsLocating(false);
    if (failure === 'permission_denied') return offerSettings();
    if (!position) return showErrorToast("We couldn't find you. Check that location is on and try again.");

    const center = { lat: position.lat, lng: position.lng };
    savePosition(center);
    moveCamera({ center, zoom: NEIGHBORHOOD_ZOOM });
  }

  return { ownPosition, isLocating, showOwnPosition };
}
