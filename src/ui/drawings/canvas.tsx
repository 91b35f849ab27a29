import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

interface CanvasProps {
  size: number;
  viewBox?: string;
  children: ReactNode;
}

/** A square drawing, hidden from screen readers: the text beside it carries the meaning. */
export function Canvas({ size, viewBox = '0 0 120 120', children }: CanvasProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

/** Draws its children, then their reflection about the canvas's vertical axis. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform="matrix(-1 0 0 1 120 0)">{children}</G>
    </>
  );
}

interface PathProps {
  d: string;
  color: string;
  width?: number;
}

export function Stroke({ d, color, width = 2 }: PathProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A filled path whose corners are rounded by a stroke of the same colour. */
export function RoundedShape({ d, color, width = 3 }: PathProps): ReactElement {
  return <Path d={d} fill={color} stroke={color} strokeWidth={width} strokeLinejoin="round" />;
}

export function Sparkle({
  x,
  y,
  radius,
  color,
}: {
  x: number;
  y: number;
  radius: number;
  color: string;
}): ReactElement {
  return (
    <Path
      transform={`translate(${[x, y].join(' ')}) scale(${String(radius / 10)})`}
      d="M0-10Q1.6-1.6 10 0 1.6 1.6 0 10-1.6 1.6-10 0-1.6-1.6 0-10Z"
      fill={color}
    />
  );
}
