import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import { useServices } from '@/services/services-context';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const MARKER_Z_INDEXES = { station: 1, rider: 2, report: 3 };

interface ImageMarkerProps {
  lat: number;
  lng: number;
  image: ImageRequireSource;
  label: string;
  zIndex: number;
  opacity?: number;
  onPress?: () => void;
}

/** Markers are images: one with React children is redrawn as a bitmap, and clipped on Android. */
export function ImageMarker({ lat, lng, label, ...props }: ImageMarkerProps): ReactElement {
  const { Marker } = useServices().map;
  return (
    <Marker
      {...props}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      tracksViewChanges={false}
    />
  );
}
