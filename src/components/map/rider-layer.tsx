import type { ReactElement } from 'react';

import { usePosition } from '@/hooks/use-position';
import { useServices } from '@/services/services-context';
import { withAlpha } from '@/ui/color';
import { MARKER_IMAGES } from '@/ui/marker-images';
import { colors } from '@/ui/tokens';

import { ImageMarker, MARKER_Z_INDEXES } from './image-marker';
import { useMapStrings } from './map.i18n';
import { toLatLng } from './viewport';

const MAX_ACCURACY_RADIUS_M = 1_000;
const ACCURACY_COLOR = withAlpha(colors.userPosition, 0.2);

export function RiderLayer(): ReactElement | null {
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
