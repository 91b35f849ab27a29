import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Canvas, Sparkle, Stroke } from './canvas';
import { palette } from './palette';

/** Teal, so that it is not mistaken for the gold crown at small sizes. */
export function FleezToken({ size = 24 }: { size?: number }): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx={60} cy={64} r={53} fill="#14766e" />
      <Circle cx={60} cy={56} r={53} fill="#6be6d3" />
      <Circle cx={60} cy={56} r={41} fill={palette.tealShade} />
      <Stroke d="M48 79l4-44h25M51 57h19" color={palette.white} width={12} />
      <Sparkle x={100} y={20} radius={15} color={palette.white} />
    </Canvas>
  );
}
