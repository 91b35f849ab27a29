import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Arms, BirdFeet, RoundHead, Scarf, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Beak, Cheeks, Eyes, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const PLUMAGE = '#b9774b';
const PLUMAGE_SHADE = '#8a5434';
const BREAST = '#dfb98c';

export function Sparrow({ mood }: MoodProps): ReactElement {
  return (
    <>
      <RoundedShape d="M42 103 19 96l3-3-2-5 22 4Z" color={PLUMAGE_SHADE} />
      <BirdFeet color={palette.goldShade} />
      <Arms mood={mood} shape="wing" color={PLUMAGE} />
      <Torso color={BREAST} bellyColor={palette.cream} />
      <Stroke d="M51 93l2 2 2-2m3 6 2 2 2-2" color={BREAST} width={1.8} />
      <Scarf color={palette.teal} shadeColor={palette.tealShade} />
      <Path
        d="M56 24c-7-2-10-6-10-9 5-1 9 1 12 4-1-5 1-9 5-11 3 4 3 8 2 11 2-2 6-3 9-2-1 4-5 7-10 7Z"
        fill={PLUMAGE_SHADE}
      />
      <RoundHead color={PLUMAGE} />
      <Path
        d="M60 53c-4-9-10-14-17-13-9 1-15 9-15.5 18C30 71 43 78 60 78s30-7 32.5-20C92 49 86 41 77 40c-7-1-13 4-17 13Z"
        fill={palette.cream}
      />
      <Stroke d="M60 27v11m-8-9 1.5 6m14.5-6-1.5 6" color={PLUMAGE_SHADE} width={2.6} />

      <Mirrored>
        <Ellipse cx={33} cy={54} rx={2} ry={2.6} fill={BREAST} />
      </Mirrored>
      <Cheeks />
      <Eyes mood={mood} />
      <Beak mood={mood} color={palette.gold} shadeColor={palette.goldShade} />
    </>
  );
}
