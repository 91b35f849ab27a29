import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Arms, BirdFeet, RoundHead, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Beak, Cheeks, Eyes, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const PLUMAGE = '#a9b9da';
const PLUMAGE_SHADE = '#7d8fba';
const PLUMAGE_LIGHT = '#dbe3f5';

export function Pigeon({ mood }: MoodProps): ReactElement {
  return (
    <>
      <RoundedShape d="M42 94 22 101l4 3-1 4 21-3Z" color={PLUMAGE_SHADE} />
      <BirdFeet color={palette.blush} />
      <Arms mood={mood} shape="wing" color={PLUMAGE_SHADE} />
      <Torso color={PLUMAGE} bellyColor={PLUMAGE_LIGHT} />
      <Path
        d="M39 70l-3.5 12q4 8 10 3 4 8 10 3 4.5 6 9 0 6 5 10-3 6 5 10-3L81 70Z"
        fill={palette.violetShade}
      />
      <Path
        d="M40 68l-3 9q4 6 9 2.5 4 6.5 9.5 2.5 4.5 5 9 0 5.5 4 9.5-2.5 5 3.5 9-2.5l-3-9Z"
        fill={palette.teal}
      />
      <RoundHead color={PLUMAGE} />
      <Mirrored>
        <Circle cx={46} cy={52} r={8} fill={PLUMAGE_LIGHT} />
      </Mirrored>
      <Cheeks />
      <Eyes mood={mood} />
      <Beak mood={mood} color={palette.orange} shadeColor={palette.goldShade} />
      <Mirrored>
        <Ellipse cx={58} cy={54.5} rx={2.8} ry={2} fill={palette.white} />
      </Mirrored>
      <Stroke d="M53 14l-1.5-5" color={palette.red} width={3.5} />
      <Stroke d="M35 35q19-12 44-8" color={palette.redShade} width={6} />
      <Path
        d="M26 32c-2-9 13-18 29-19 15-2 29 2 29 9 0 3-3 4-7 4-14-1-29 2-41 8-5 2-9 1-10-2Z"
        fill={palette.red}
      />
    </>
  );
}
