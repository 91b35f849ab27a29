import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Arms, Paws, RoundHead, Torso } from '../body-parts';
import { Mirrored, RoundedShape, Stroke } from '../canvas';
import { Cheeks, Eyes, type MoodProps } from '../face-parts';
import { palette } from '../palette';

const PLUMAGE = '#35b583';
const PLUMAGE_LIGHT = '#8fe0bb';
const BILL_SHADE = '#e0762a';

export function Duck({ mood }: MoodProps): ReactElement {
  return (
    <>
      <RoundedShape d="M40 103q-15-1-19-14 9 4 19 2Z" color={palette.cream} />
      <Arms mood={mood} shape="wing" color={palette.goldShade} />
      <Torso color={palette.gold} />
      <Paws color={palette.orange} />
      <Stroke d="M60 82v25" color={palette.goldShade} width={1.6} />
      <Circle cx={65} cy={90} r={1.9} fill={palette.navy} />
      <Circle cx={65} cy={98} r={1.9} fill={palette.navy} />
      <Stroke d="M41 75q19 9 38 0" color={palette.white} width={7} />
      <RoundHead color={PLUMAGE} />
      <Mirrored>
        <Circle cx={46} cy={52} r={8} fill={PLUMAGE_LIGHT} />
      </Mirrored>
      <Path d="M37 31c1-13 9-19 23-19s22 6 23 19Z" fill={palette.gold} />
      <Path d="M35 28q25-7 50 0l11 11q1 4-4 3-32-11-64 0-5 1-4-3Z" fill={palette.gold} />
      <Stroke d="M37 28.5q23-6.5 46 0" color={palette.goldShade} width={2.4} />
      <Cheeks />
      <Eyes mood={mood} />
      <Ellipse cx={60} cy={66} rx={10} ry={mood === 'celebrating' ? 8.5 : 5} fill={BILL_SHADE} />
      {mood === 'celebrating' && <Ellipse cx={60} cy={67} rx={6.5} ry={4.5} fill={palette.ink} />}
      <Path
        d="M60 55.5c5 0 6 4 12 5 4 2 0 6.5-12 6.5s-16-4.5-12-6.5c6-1 7-5 12-5Z"
        fill={palette.orange}
      />
      <Mirrored>
        <Circle cx={57.5} cy={59.5} r={0.9} fill={BILL_SHADE} />
      </Mirrored>
    </>
  );
}
