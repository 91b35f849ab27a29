import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { toCamera } from '@/lib/mercator';
import type { Size } from '@/lib/mercator';
import type { MapHandle } from '@/services/map';
import { useServices } from '@/services/services-context';
import { colors, durationsMs } from '@/ui/tokens';

import { MAP_STYLE } from './map-style';
import { getTargetRegion, MAX_ZOOM, MIN_ZOOM } from './viewport';
import type { MapTarget, Viewport } from './viewport';

// Google Maps on Android rejects an animation of 0 ms.
const INSTANT_DURATION_MS = 1;

interface MapCanvasProps {
  /** The camera moves whenever this is a new object. */
  target: MapTarget;
  /** Heights that controls cover. The camera's centre and Google's logo stay clear of them. */
  topInset?: number;
  bottomInset?: number;
  isInteractive?: boolean;
  onMoveStart?: (isGesture: boolean) => void;
  onMoveEnd?: (viewport: Viewport) => void;
  /** Markers, polylines and circles of the map service. */
  children?: ReactNode;
}

function SizedMap({
  size,
  target,
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  onMoveStart,
  onMoveEnd,
  children,
}: MapCanvasProps & { size: Size }): ReactElement {
  const { MapView } = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const hasMoved = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const paddedSize = { ...size, height: Math.max(size.height - topInset - bottomInset, 1) };
  const [initialRegion] = useState(() => getTargetRegion(target, size));

  const moveCamera = useEffectEvent((nextTarget: MapTarget) => {
    const isInstant = isMotionReduced || !hasMoved.current;
    hasMoved.current = true;
    mapRef.current?.animateToRegion(
      getTargetRegion(nextTarget, paddedSize),
      isInstant ? INSTANT_DURATION_MS : durationsMs.slow,
    );
  });

  useEffect(() => {
    if (isReady) {
      moveCamera(target);
    }
  }, [isReady, target]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      customMapStyle={MAP_STYLE}
      // The native map cannot take padding before it is ready.
      mapPadding={isReady ? { top: topInset, right: 0, bottom: bottomInset, left: 0 } : undefined}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => onMoveStart?.(isGesture === true)}
      onRegionChangeComplete={(region) =>
        onMoveEnd?.({ ...toCamera(region, paddedSize), size: paddedSize })
      }
    >
      {children}
    </MapView>
  );
}

/** The navy, north-up base map. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.canvas} onLayout={handleLayout}>
      {size !== null && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, backgroundColor: colors.mapLand },
});
