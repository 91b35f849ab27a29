import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { Canvas, Mirrored, RoundedShape } from './canvas';
import { palette } from './palette';

export function Crown({ size = 24 }: { size?: number }): ReactElement {
  return (
    <Canvas size={size}>
      <RoundedShape
        d="M24 90 13 42l27 20 20-36 20 36 27-20-11 48Z"
        color={palette.gold}
        width={7}
      />
      <Mirrored>
        <Circle cx={12} cy={38} r={9} fill={palette.goldLight} />
      </Mirrored>
      <Circle cx={60} cy={21} r={10} fill={palette.goldLight} />
      <Rect transform="translate(18 88)" width={84} height={17} rx={7} fill={palette.goldShade} />
      <RoundedShape d="M60 59l8 10-8 10-8-10Z" color={palette.red} width={4} />
    </Canvas>
  );
}
