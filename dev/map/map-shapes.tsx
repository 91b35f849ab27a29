import type { CSSProperties, ReactElement } from 'react';
import { Image } from 'react-native';
import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from 'react-native-maps';

import { useProjection } from './projection-context';

const METRES_PER_LATITUDE_DEGREE = 111_320;
// Google Maps draws every marker above every polyline and circle.
const MARKER_BASE_Z_INDEX = 1_000;
const DEFAULT_ANCHOR = { x: 0.5, y: 1 };

const SHAPE_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export function Polyline(props: MapPolylineProps): ReactElement {
  const project = useProjection();
  const points = props.coordinates.map(project).map(({ x, y }) => `${x},${y}`);
  return (
    <svg aria-hidden style={{ ...SHAPE_STYLE, zIndex: props.zIndex }}>
      <polyline
        points={points.join(' ')}
        fill="none"
        stroke={props.strokeColor}
        strokeWidth={props.strokeWidth}
        strokeDasharray={props.lineDashPattern?.join(' ')}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export function Circle({ center, radius, ...props }: MapCircleProps): ReactElement {
  const project = useProjection();
  const { x, y } = project(center);
  const top = project({
    ...center,
    latitude: center.latitude + radius / METRES_PER_LATITUDE_DEGREE,
  });
  return (
    <svg aria-hidden style={{ ...SHAPE_STYLE, zIndex: props.zIndex }}>
      <circle
        cx={x}
        cy={y}
        r={y - top.y}
        fill={props.fillColor}
        stroke={props.strokeColor}
        strokeWidth={props.strokeWidth}
      />
    </svg>
  );
}

export function Marker(props: MapMarkerProps): ReactElement {
  const { coordinate, anchor = DEFAULT_ANCHOR, image, onPress, zIndex = 0 } = props;
  const { x, y } = useProjection()(coordinate);
  const style: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    left: x,
    top: y,
    transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
    opacity: props.opacity,
    zIndex: MARKER_BASE_Z_INDEX + zIndex,
    pointerEvents: onPress === undefined ? 'none' : 'auto',
    cursor: 'pointer',
  };

  function handleClick(): void {
    // The app's handlers read no field of the native event, which a browser cannot build.
    if (onPress !== undefined) {
      Reflect.apply(onPress, undefined, []);
    }
  }

  return (
    <div
      role={onPress === undefined ? 'img' : 'button'}
      aria-label={props.accessibilityLabel}
      aria-hidden={props.accessibilityLabel === undefined}
      data-testid={props.testID}
      data-coordinate={`${coordinate.latitude},${coordinate.longitude}`}
      style={style}
      onClick={handleClick}
    >
      {image === undefined ? props.children : <Image source={image} />}
    </div>
  );
}
