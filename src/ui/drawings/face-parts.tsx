import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Mirrored, RoundedShape, Stroke } from './canvas';
import type { MascotMood } from './mascot-ids';
import { palette } from './palette';

export interface MoodProps {
  mood: MascotMood;
}

function OpenEye({ x }: { x: number }): ReactElement {
  return (
    <>
      <Ellipse cx={x} cy={52} rx={4.2} ry={5} fill={palette.ink} />
      <Circle cx={x + 1.3} cy={50} r={1.6} fill={palette.white} />
    </>
  );
}

export function Eyes({ mood }: MoodProps): ReactElement {
  if (mood === 'celebrating' || mood === 'sleepy') {
    const eyelidPath = mood === 'sleepy' ? 'M41.5 52q4.5 5 9 0' : 'M41.5 54q4.5-7.5 9 0';
    return (
      <Mirrored>
        <Stroke d={eyelidPath} color={palette.ink} width={2.6} />
      </Mirrored>
    );
  }
  return (
    <>
      <OpenEye x={46} />
      <OpenEye x={74} />
      {mood === 'sad' && (
        <>
          <Mirrored>
            <Stroke d="M40.5 45.5q5-.5 8.5-4" color={palette.ink} />
          </Mirrored>
          <Path
            d="M79 56c2 3 3.2 4.6 3.2 6.2a3.2 3.2 0 0 1-6.4 0c0-1.6 1.2-3.2 3.2-6.2Z"
            fill={palette.sky}
          />
        </>
      )}
    </>
  );
}

export function Cheeks(): ReactElement {
  return (
    <Mirrored>
      <Ellipse cx={37.5} cy={61.5} rx={5} ry={3.2} fill={palette.blush} opacity={0.85} />
    </Mirrored>
  );
}

function Mouth({ mood }: MoodProps): ReactElement {
  switch (mood) {
    case 'happy':
      return (
        <Stroke d="M53 64.5q3.5 4.5 7-.5 3.5 5 7 .5M60 61v3" color={palette.ink} width={1.8} />
      );
    case 'sad':
      return <Stroke d="M55.5 69q4.5-4.5 9 0" color={palette.ink} width={1.8} />;
    case 'sleepy':
      return <Ellipse cx={60} cy={67.5} rx={2.2} ry={2.6} fill={palette.ink} />;
    case 'celebrating':
      return (
        <>
          <RoundedShape d="M54 65h12c0 9.5-12 9.5-12 0Z" color={palette.ink} width={1.5} />
          <Ellipse cx={60} cy={70} rx={3.4} ry={2} fill={palette.blush} />
        </>
      );
  }
}

export function Muzzle({
  mood,
  noseColor = palette.ink,
}: MoodProps & { noseColor?: string }): ReactElement {
  return (
    <>
      <Mouth mood={mood} />
      <RoundedShape d="M57.4 58.3h5.2L60 60.8Z" color={noseColor} />
    </>
  );
}

export function Beak({
  mood,
  color,
  shadeColor,
}: MoodProps & { color: string; shadeColor: string }): ReactElement {
  const isOpen = mood === 'celebrating';
  return (
    <>
      <RoundedShape
        d={isOpen ? 'M55 60h10c0 7-3 11-5 11s-5-4-5-11Z' : 'M55.5 61h9L60 67Z'}
        color={shadeColor}
      />
      {isOpen && <Ellipse cx={60} cy={65} rx={3.2} ry={4} fill={palette.ink} />}
      <RoundedShape d="M54 59q6-6 12 0l-6 4.5Z" color={color} />
    </>
  );
}
