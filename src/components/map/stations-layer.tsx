import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Stop } from '@/api/schemas';
import { useStopsInBounds } from '@/api/stops';
import { isWithinBounds } from '@/lib/geo';
import type { Bounds } from '@/lib/geo';
import { MARKER_IMAGES } from '@/ui/marker-images';

import { ImageMarker, MARKER_Z_INDEXES } from './image-marker';
import { useMapStrings } from './map.i18n';
import { getBounds } from './viewport';
import type { Viewport } from './viewport';

const MIN_STATION_ZOOM = 13;
const MIN_BUS_STOP_ZOOM = 15;
const MAX_STATION_COUNT = 150;
const VIEWPORT_MARGIN = 60;
const GRID_CELLS_PER_DEGREE = 200;

// Snapping to a grid lets small pans reuse the cached response.
function snapOutward({ west, south, east, north }: Bounds): Bounds {
  return {
    west: Math.floor(west * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    south: Math.floor(south * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    east: Math.ceil(east * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    north: Math.ceil(north * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
  };
}

function StationMarker({ stop }: { stop: Stop }): ReactElement {
  const t = useMapStrings();
  return (
    <ImageMarker
      lat={stop.lat}
      lng={stop.lng}
      image={MARKER_IMAGES.station}
      label={t('stop', { name: stop.name })}
      zIndex={MARKER_Z_INDEXES.station}
      onPress={() => router.push(`/stops/${stop.id}`)}
    />
  );
}

export function StationsLayer({ viewport }: { viewport: Viewport }): ReactElement[] {
  const bounds = getBounds(viewport, VIEWPORT_MARGIN);
  const stops = useStopsInBounds(viewport.zoom >= MIN_STATION_ZOOM ? snapOutward(bounds) : null);
  const hasBusStops = viewport.zoom >= MIN_BUS_STOP_ZOOM;

  return (stops.data ?? [])
    .filter((stop) => isWithinBounds(stop, bounds))
    .filter(({ modes }) => hasBusStops || modes.some((mode) => mode !== 'bus'))
    .slice(0, MAX_STATION_COUNT)
    .map((stop) => <StationMarker key={stop.id} stop={stop} />);
}
