import { useImperativeHandle, useRef } from 'react';
import type { ComponentType, ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from 'react-native-maps';

export type MapHandle = Pick<MapView, 'animateToRegion'>;

export type MapServiceViewProps = MapViewProps & { ref?: Ref<MapHandle> };

export interface MapService {
  MapView: ComponentType<MapServiceViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
}

function GoogleMapView({ ref, ...props }: MapServiceViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) => mapRef.current?.animateToRegion(region, durationMs),
  }));
  return <MapView {...props} ref={mapRef} provider={PROVIDER_GOOGLE} />;
}

// On iOS, `image` wraps the picture in a view that loads after the marker's only snapshot, while
// `icon` sets the bitmap itself. Android implements `image` alone.
function GoogleMarker({ image, ...props }: MapMarkerProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <Marker {...props} icon={image} />
  ) : (
    <Marker {...props} image={image} />
  );
}

export const googleMap: MapService = {
  MapView: GoogleMapView,
  Marker: GoogleMarker,
  Polyline,
  Circle,
};
