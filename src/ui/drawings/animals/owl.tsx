import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Arms, BirdFeet, RoundHead, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Beak, Cheeks, Eyes, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const PLUMAGE = '#9278e8';
const PLUMAGE_LIGHT = '#d9cdfd';

export function Owl({ mood }: MoodProps): ReactElement {
  return (
    <>
      <BirdFeet color={palette.gold} />
      <Arms mood={mood} shape="wing" color={palette.violetShade} />
      <Torso color={PLUMAGE} bellyColor={PLUMAGE_LIGHT} />
      <Stroke
        d="M49.5 89q3.5 5 7 0 3.5 5 7 0 3.5 5 7 0M53 96q3.5 5 7 0 3.5 5 7 0"
        color={PLUMAGE}
        width={2}
      />
      <Mirrored>
        <RoundedShape d="M31 40q-7-10-5-22 9 6 22 7Z" color={palette.violetShade} />
      </Mirrored>
      <RoundHead color={PLUMAGE} />
      <Mirrored>
        <Circle cx={46} cy={53} r={16.5} fill={PLUMAGE_LIGHT} />
      </Mirrored>
      <Mirrored>
        <Circle
          cx={46}
          cy={52.5}
          r={11.5}
          fill={palette.white}
          stroke={palette.gold}
          strokeWidth={2.4}
        />
      </Mirrored>
      <Stroke d="M57.5 50q2.5-2.5 5 0" color={palette.gold} width={2.4} />
      <Path d="M61 25a5.5 5.5 0 1 0 4.5 8 5 5 0 0 1-4.5-8Z" fill={palette.gold} />
      <Cheeks />
      <Eyes mood={mood} />
      <Beak mood={mood} color={palette.orange} shadeColor={palette.goldShade} />
    </>
  );
}
