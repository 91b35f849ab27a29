import type { ReactElement } from 'react';

import { usePosition } from '@/hooks/use-position';
import { computeDistanceM } from '@/lib/geo';
import type { Coordinates } from '@/lib/geo';
import { useServices } from '@/services/services-context';
import { withAlpha } from '@/ui/color';
import { MARKER_IMAGES } from '@/ui/marker-images';
import { colors } from '@/ui/tokens';

import { ImageMarker, MARKER_Z_INDEXES } from './image-marker';
import { useMapStrings } from './map.i18n';
import { computeMetersPerPoint, toLatLng } from './viewport';
import type { Viewport } from './viewport';

const MAX_ACCURACY_RADIUS_M = 1_000;
const ACCURACY_COLOR = withAlpha(colors.userPosition, 0.2);
const RING_COLOR = withAlpha(colors.userPosition, 0.35);
/** Above every line. */
const RING_Z_INDEX = 10;
/** The largest cluster image is 52 points wide. */
const RING_RADIUS = 30;
const RING_WIDTH = 3;

interface RiderLayerProps {
  viewport: Viewport | null;
  pins: Coordinates[];
}

/** Pins are never moved, so a ring keeps the rider's position visible around one that covers it. */
function RiderRing({
  position,
  viewport,
  pins,
}: {
  position: Coordinates;
  viewport: Viewport;
  pins: Coordinates[];
}): ReactElement | null {
  const { Circle } = useServices().map;
  const radiusM = RING_RADIUS * computeMetersPerPoint(viewport);
  if (!pins.some((pin) => computeDistanceM(pin, position) < radiusM / 2)) {
    return null;
  }
  return (
    <Circle
      center={toLatLng(position)}
      radius={radiusM}
      fillColor={RING_COLOR}
      strokeColor={colors.userPosition}
      strokeWidth={RING_WIDTH}
      zIndex={RING_Z_INDEX}
    />
  );
}

export function RiderLayer({ viewport, pins }: RiderLayerProps): ReactElement | null {
  const t = useMapStrings();
  const { Circle } = useServices().map;
  const { position } = usePosition();
  if (position === null) {
    return null;
  }
  return (
    <>
      <Circle
        center={toLatLng(position)}
        radius={Math.min(position.accuracyM, MAX_ACCURACY_RADIUS_M)}
        fillColor={ACCURACY_COLOR}
        strokeWidth={0}
      />
      {viewport && <RiderRing position={position} viewport={viewport} pins={pins} />}
      <ImageMarker
        lat={position.lat}
        lng={position.lng}
        image={MARKER_IMAGES.user}
        label={t('myPosition')}
        zIndex={MARKER_Z_INDEXES.rider}
      />
    </>
  );
}
