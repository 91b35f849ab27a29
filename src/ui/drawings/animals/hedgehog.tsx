import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Arms, Paws, Torso } from '../body-parts';
import { Mirrored, RoundedShape } from '../canvas';
import { Cheeks, Eyes, Muzzle, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const SPINES = '#7a5644';
const SPINES_LIGHT = '#a27659';
const SKIN = '#f7d9b4';
const SKIN_SHADE = '#e3b487';

export function Hedgehog({ mood }: MoodProps): ReactElement {
  return (
    <>
      <Mirrored>
        <RoundedShape
          d="M60 8l-8 9-11-6-3 12-13-1 2 12-12 4 7 10-9 9 10 6-5 11 11 3-3 10 9 3-2 9 27 4Z"
          color={SPINES}
        />
      </Mirrored>
      <Mirrored>
        <RoundedShape
          d="M60 19l-6 7-9-5-2 10-10-1 1 10-9 4 6 8-6 7 9 5h26Z"
          color={SPINES_LIGHT}
          width={2}
        />
      </Mirrored>
      <Arms mood={mood} shape="paw" color={SKIN_SHADE} />
      <Torso color={SKIN} />
      <Mirrored>
        <Path d="M40 68c-6 12-8 28-1 35q6 5.5 17 6V89l-6-21Z" fill={palette.orange} />
        <Path d="M34.6 92q10 3 21.4 3.5v5Q45 100 35.5 97Z" fill={palette.white} />
        <Circle cx={35} cy={39} r={6.5} fill={SKIN_SHADE} />
        <Circle cx={35.5} cy={39.5} r={3} fill={palette.blush} />
      </Mirrored>
      <Paws color={SKIN_SHADE} />
      <Path
        d="M60 41c4-6 9-9 15-8 10 2 16 13 16 23 0 14-14 22-31 22s-31-8-31-22c0-10 6-21 16-23 6-1 11 2 15 8Z"
        fill={SKIN}
      />
      <Circle cx={60} cy={65} r={11} fill={palette.cream} />
      <Cheeks />
      <Eyes mood={mood} />
      <Muzzle mood={mood} />
      <Circle cx={60} cy={58.5} r={4} fill={palette.ink} />
    </>
  );
}
