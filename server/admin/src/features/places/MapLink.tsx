import { Anchor } from '@mantine/core';
import type { Coordinates } from './coordinates.ts';

export function MapLink({ position: { lat, lng } }: { position: Coordinates }) {
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;
  return (
    <Anchor href={url} target="_blank" rel="noreferrer" size="sm" underline="always">
      View on OpenStreetMap
    </Anchor>
  );
}
