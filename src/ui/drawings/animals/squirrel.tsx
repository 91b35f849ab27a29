import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Arms, Paws, RoundHead, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Cheeks, Eyes, Muzzle, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const FUR = '#d9794a';
const FUR_SHADE = '#ad5230';
const FUR_LIGHT = '#f2a877';

export function Squirrel({ mood }: MoodProps): ReactElement {
  return (
    <>
      <Path
        d="M44 107C22 110 11 98 13 82c1-7 2-11-1-13-3-1-5 1-6 2C-2 56 7 41 21 42c16 1 21 20 23 40Z"
        fill={FUR_SHADE}
      />
      <Stroke d="M11 58c5-9 14-5 14 7 0 8-4 14-3 22q1 9 9 12" color={FUR} width={3} />
      <Arms mood={mood} shape="paw" color={FUR_LIGHT} />
      <Torso color={FUR} bellyColor={palette.cream} />
      <Paws color={FUR_SHADE} />
      <Mirrored>
        <RoundedShape d="M36 34c-6-8-5-16 0-20l-1-6c9 3 16 10 16 18Z" color={FUR} width={2} />
        <Path d="M39 29c-3-4-3-8-1-11 4 2 7 5 7 9Z" fill={FUR_LIGHT} />
      </Mirrored>
      <RoundHead color={FUR} />
      <Mirrored>
        <Ellipse cx={46} cy={52} rx={7.5} ry={9} fill={FUR_LIGHT} />
      </Mirrored>
      <Path
        d="M60 55c6 0 9 4 16 4q9 0 12 9c-6 7-16 10-28 10s-22-3-28-10q3-9 12-9c7 0 10-4 16-4Z"
        fill={palette.cream}
      />
      <Stroke d="M28 50c0-38 64-38 64 0" color={palette.tealShade} width={4} />
      <Mirrored>
        <Rect transform="translate(22 44)" width={10} height={20} rx={5} fill={palette.teal} />
      </Mirrored>
      <Cheeks />
      <Eyes mood={mood} />
      {mood === 'happy' && (
        <Rect
          transform="translate(57 65)"
          width={6}
          height={6}
          rx={1.6}
          fill={palette.white}
          stroke={palette.ink}
          strokeWidth={1.3}
        />
      )}
      <Muzzle mood={mood} />
    </>
  );
}
