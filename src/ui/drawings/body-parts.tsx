import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Mirrored, Stroke } from './canvas';
import type { MoodProps } from './face-parts';

/** Degrees from hanging straight down, for the left and right arm. */
const ARM_ANGLES = {
  happy: [24, 112],
  sad: [8, 8],
  sleepy: [14, 14],
  celebrating: [116, 116],
} as const;

const ARM_PATHS = {
  paw: 'M-5 0a5 5 0 0 1 10 0v15a5 5 0 0 1-10 0Z',
  wing: 'M0-5C8-4 8 12 1 24-9 17-9-3 0-5Z',
} as const;

export function Arms({
  mood,
  shape,
  color,
}: MoodProps & { shape: keyof typeof ARM_PATHS; color: string }): ReactElement {
  const [leftAngle, rightAngle] = ARM_ANGLES[mood];
  return (
    <G fill={color}>
      <Path d={ARM_PATHS[shape]} transform={`translate(39 83) rotate(${String(leftAngle)})`} />
      <Path
        d={ARM_PATHS[shape]}
        transform={`translate(81 83) scale(-1 1) rotate(${String(rightAngle)})`}
      />
    </G>
  );
}

export function Torso({ color, bellyColor }: { color: string; bellyColor?: string }): ReactElement {
  return (
    <>
      <Path d="M40 68c-6 12-8 28-1 35 5 5 13 6 21 6s16-1 21-6c7-7 5-23-1-35Z" fill={color} />
      {bellyColor !== undefined && <Ellipse cx={60} cy={93} rx={15} ry={14} fill={bellyColor} />}
    </>
  );
}

export function Paws({ color }: { color: string }): ReactElement {
  return (
    <Mirrored>
      <Path d="M40 111c0-9 16-9 16 0q0 2-2 2H42q-2 0-2-2Z" fill={color} />
    </Mirrored>
  );
}

export function BirdFeet({ color }: { color: string }): ReactElement {
  return (
    <Mirrored>
      <Stroke d="M50 107v5.5m0-3.5-5 3m5-3 5 3" color={color} width={3.2} />
    </Mirrored>
  );
}

export function RoundHead({ color }: { color: string }): ReactElement {
  return (
    <Path d="M60 21c20 0 33 15 33 33 0 16-14 24-33 24S27 70 27 54c0-18 13-33 33-33Z" fill={color} />
  );
}

export function Scarf({ color, shadeColor }: { color: string; shadeColor: string }): ReactElement {
  return (
    <>
      <Stroke d="M71 82l3 14" color={shadeColor} width={8} />
      <Stroke d="M40 75q20 11 40 0" color={color} width={9} />
    </>
  );
}
