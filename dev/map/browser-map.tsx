import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import {
  getWorldSize,
  projectToViewport,
  projectToWorld,
  toCamera,
  toRegion,
} from '@/lib/mercator';
import type { Camera, Point, Size } from '@/lib/mercator';
import type { MapService, MapServiceViewProps } from '@/services/map';

import { BaseMap } from './base-map';
import { Circle, Marker, Polyline } from './map-shapes';
import { ProjectionContext } from './projection-context';
import { useMapGestures } from './use-map-gestures';

const IDLE_DELAY_MS = 120;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const WORLD_REGION = { latitude: 0, longitude: 0, latitudeDelta: 120, longitudeDelta: 360 };

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

function MapSurface({ ref, size, ...props }: MapServiceViewProps & { size: Size }): ReactElement {
  const { mapPadding = NO_PADDING, minZoomLevel = 0, maxZoomLevel = 20 } = props;
  // As in Google Maps, the camera and the region describe the area inside the padding.
  const paddedSize = {
    width: size.width - mapPadding.left - mapPadding.right,
    height: size.height - mapPadding.top - mapPadding.bottom,
  };
  const clampZoom = (zoom: number): number => Math.min(Math.max(zoom, minZoomLevel), maxZoomLevel);
  const [camera, setCamera] = useState(() =>
    toCamera(props.initialRegion ?? WORLD_REGION, paddedSize),
  );
  const [isGesture, setIsGesture] = useState(false);

  function getWorldPoint({ center, zoom }: Camera, pixel: Point): Point {
    return {
      x: center.x + (pixel.x - mapPadding.left - paddedSize.width / 2) / getWorldSize(zoom),
      y: center.y + (pixel.y - mapPadding.top - paddedSize.height / 2) / getWorldSize(zoom),
    };
  }

  function panCamera({ center, zoom }: Camera, offset: Point): Camera {
    const worldSize = getWorldSize(zoom);
    return {
      zoom,
      center: { x: center.x - offset.x / worldSize, y: center.y - offset.y / worldSize },
    };
  }

  function zoomCamera(current: Camera, zoomChange: number, focus: Point): Camera {
    const zoom = clampZoom(current.zoom + zoomChange);
    const before = getWorldPoint(current, focus);
    const after = getWorldPoint({ ...current, zoom }, focus);
    const { x, y } = current.center;
    return { zoom, center: { x: x + before.x - after.x, y: y + before.y - after.y } };
  }

  const gestureHandlers = useMapGestures({
    onPan: (offset) => {
      setIsGesture(true);
      setCamera((current) => panCamera(current, offset));
    },
    onZoom: (zoomChange, focus) => {
      setIsGesture(true);
      setCamera((current) => zoomCamera(current, zoomChange, focus));
    },
  });

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => {
      const { center, zoom } = toCamera(region, paddedSize);
      setIsGesture(false);
      setCamera({ center, zoom: clampZoom(zoom) });
    },
  }));

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  const reportMove = useEffectEvent(() =>
    props.onRegionChangeStart?.(toRegion(camera, paddedSize), { isGesture }),
  );
  const reportIdle = useEffectEvent(() =>
    props.onRegionChangeComplete?.(toRegion(camera, paddedSize), { isGesture }),
  );
  useEffect(() => {
    reportReady();
  }, []);
  useEffect(() => {
    reportMove();
    const timer = setTimeout(() => reportIdle(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, paddedSize.width, paddedSize.height]);

  const { latitude, longitude } = toRegion(camera, paddedSize);
  return (
    <div
      {...(props.scrollEnabled === false ? {} : gestureHandlers)}
      style={SURFACE_STYLE}
      data-testid="map"
      data-center={`${latitude.toFixed(2)},${longitude.toFixed(2)}`}
    >
      <BaseMap origin={getWorldPoint(camera, { x: 0, y: 0 })} zoom={camera.zoom} size={size} />
      <ProjectionContext
        value={(coordinate) => {
          const { x, y } = projectToViewport(projectToWorld(coordinate), camera, paddedSize);
          return { x: x + mapPadding.left, y: y + mapPadding.top };
        }}
      >
        {props.children}
      </ProjectionContext>
    </div>
  );
}

function BrowserMapView(props: MapServiceViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={props.style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one is laid out with no size.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size !== null && <MapSurface {...props} size={size} />}
    </View>
  );
}

export const browserMap: MapService = { MapView: BrowserMapView, Marker, Polyline, Circle };
