import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Arms, Paws, Torso } from '../body-parts';
import { Mirrored, RoundedShape } from '../canvas';
import { Cheeks, Eyes, Muzzle, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const FUR = '#f7863b';
const FUR_SHADE = '#d9622b';
const SOCKS = '#6b3d33';

export function Fox({ mood }: MoodProps): ReactElement {
  return (
    <>
      <Path d="M44 107C20 113 4 98 9 68c15 4 22 14 24 22q3 5 11 5Z" fill={FUR_SHADE} />
      <Path d="M9 68q12 3 19 12l-7 1v7l-6-3-5 5Q7 80 9 68Z" fill={palette.cream} />
      <Arms mood={mood} shape="paw" color={FUR_SHADE} />
      <Torso color={FUR} bellyColor={palette.cream} />
      <Paws color={SOCKS} />
      <Mirrored>
        <RoundedShape d="M29 44q-6-18-1-34 17 5 25 19Z" color={FUR_SHADE} width={4} />
        <RoundedShape d="M33 36q-2-9-1-17 8 4 12 11Z" color={palette.cream} width={2} />
      </Mirrored>
      <Path
        d="M60 24c19 0 30 11 33 24q2 7 8 11C94 71 78 78 60 78s-34-7-41-19q6-4 8-11c3-13 14-24 33-24Z"
        fill={FUR}
      />
      <Path
        d="M19 59c12-6 28-5 36 3h10c8-8 24-9 36-3C94 71 78 78 60 78s-34-7-41-19Z"
        fill={palette.cream}
      />
      <Mirrored>
        <RoundedShape d="M60 83l-11-4v10Z" color={palette.navy} />
      </Mirrored>
      <Circle cx={60} cy={83.5} r={3.4} fill={palette.sky} />
      <Cheeks />
      <Eyes mood={mood} />
      <Muzzle mood={mood} />
    </>
  );
}
