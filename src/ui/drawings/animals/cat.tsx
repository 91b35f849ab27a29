import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Arms, Paws, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Cheeks, Eyes, Muzzle, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const FUR = '#b4aeb8';
const FUR_SHADE = '#857e8f';

export function Cat({ mood }: MoodProps): ReactElement {
  return (
    <>
      <Stroke d="M42 103c-14 4-24-1-24-10 0-6 3-8 1-13" color={FUR_SHADE} width={8} />
      <Arms mood={mood} shape="paw" color={FUR} />
      <Torso color={palette.white} />
      <Path
        d="M35.7 81q24.3 8 48.6 0l.8 4q-25.1 8-50.2 0Zm-1.2 8.5q25.5 8 51 0v4q-25.5 8-51 0Zm1.5 8.5q24 8 48 0l-2 3.8q-22 8-44 0Z"
        fill={palette.navy}
      />
      <Paws color={FUR} />
      <RoundedShape d="M44 75h32L60 87Z" color={palette.red} />
      <Mirrored>
        <RoundedShape d="M29 42q-3-15 1-27 14 3 22 13Z" color={FUR} width={5} />
        <RoundedShape d="M33 34q-1-7 .5-13 6 2 10 7Z" color={palette.blush} />
      </Mirrored>
      <Path d="M60 24c22 0 36 14 36 31 0 15-15 23-36 23s-36-8-36-23c0-17 14-31 36-31Z" fill={FUR} />
      <Path
        d="M60 44c4 0 4 11 12 14 7 3 11 9 9 16q-9 4-21 4t-21-4c-2-7 2-13 9-14 8-5 8-16 12-16Z"
        fill={palette.cream}
      />
      <Stroke d="M60 27v9m-8-8 1 6m15-6-1 6" color={FUR_SHADE} width={3.4} />
      <Cheeks />
      <Mirrored>
        <Stroke d="M30 58l-12-2m12 7-11 3" color={palette.cream} width={1.5} />
      </Mirrored>
      <Eyes mood={mood} />
      <Muzzle mood={mood} noseColor={palette.blush} />
    </>
  );
}
