import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { PathOptions } from 'leaflet';
import { useCallback, useState } from 'react';
import { GeoJSON, useMap, useMapEvent } from 'react-leaflet';
import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';
import basemap from './helsinkiBasemap.json';

const REFERENCE_ZOOM = 16;
const LINE_GROWTH_PER_ZOOM = 1.7;

/** `lineWidth` is in pixels at `REFERENCE_ZOOM`. A layer without one is filled. */
const LAYER_STYLES: Record<string, { color: ColorName; lineWidth?: number; opacity?: number }> = {
  park: { color: 'mapPark' },
  water: { color: 'mapWater' },
  building: { color: 'mapBuilding' },
  path: { color: 'mapRoad', lineWidth: 1, opacity: 0.6 },
  rail: { color: 'mapRail', lineWidth: 1 },
  minor_road: { color: 'mapRoad', lineWidth: 4.5 },
  major_road: { color: 'mapRoad', lineWidth: 8 },
};

export function Basemap() {
  const { colors } = useTheme();
  const map = useMap();
  const [zoom, setZoom] = useState(map.getZoom());
  useMapEvent('zoomend', () => setZoom(map.getZoom()));

  const getStyle = useCallback(
    (feature?: Feature<Geometry, { layer: string }>): PathOptions => {
      const { color = 'mapLand', lineWidth, opacity = 1 } = LAYER_STYLES[feature?.properties.layer ?? ''] ?? {};
      if (!lineWidth) return { stroke: false, fillColor: colors[color], fillOpacity: 1, fillRule: 'nonzero' };
      return { color: colors[color], opacity, weight: lineWidth * LINE_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM) };
    },
    [colors, zoom],
  );

  return <GeoJSON data={basemap as unknown as FeatureCollection} interactive={false} style={getStyle} />;
}
