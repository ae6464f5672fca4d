import { divIcon } from 'leaflet';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import type { MapMarker } from '@/platform/mapView';

/** Renders the app's own marker component inside a Leaflet marker. */
export function BrowserMarker({ marker }: { marker: MapMarker }) {
  const { position, accessibilityLabel, content, zIndex = 0, onPress } = marker;
  const [container] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: container, className: '', iconSize: [0, 0] }));
  const Element = onPress ? 'button' : 'div';

  return (
    <>
      <Marker
        position={position}
        icon={icon}
        keyboard={false}
        // Leaflet adds the marker's y coordinate in pixels to this offset.
        zIndexOffset={zIndex * window.innerHeight}
        eventHandlers={{ click: () => onPress?.() }}
      />
      {createPortal(
        <Element className="map-marker" role={onPress ? undefined : 'img'} aria-label={accessibilityLabel}>
          {content}
        </Element>,
        container,
      )}
    </>
  );
}
