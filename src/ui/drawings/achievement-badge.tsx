import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, Mirrored, RoundedShape, Sparkle, Stroke } from './canvas';
import { palette } from './palette';

export type BadgeCode =
  'first_report' | 'ten_reports' | 'fifty_thanks' | 'seven_day_streak' | 'monthly_winner';

interface BadgeColors {
  rim: string;
  field: string;
  emblem: string;
  detail: string;
}

const LOCKED_COLORS: BadgeColors = {
  rim: '#43464d',
  field: '#2e3036',
  emblem: '#6c7079',
  detail: '#52565e',
};
const HEXAGON_PATH = 'M60 11l42 24.5v49L60 109 18 84.5v-49Z';

function PinEmblem({ emblem, detail, field }: BadgeColors): ReactElement {
  return (
    <>
      <Path d="M60 89C48 76 39 66 39 54a21 21 0 0 1 42 0c0 12-9 22-21 35Z" fill={emblem} />
      <Stroke d="M55 50l7-5v19" color={field} width={5.5} />
      <Sparkle x={85} y={74} radius={6} color={detail} />
      <Sparkle x={34} y={72} radius={4} color={detail} />
    </>
  );
}

function MegaphoneEmblem({ emblem, detail }: BadgeColors): ReactElement {
  return (
    <G transform="rotate(-14 60 60)">
      <Stroke d="M45 68l4 14" color={detail} width={8} />
      <RoundedShape d="M46 52q15-2 26-12v40Q61 70 46 68Z" color={emblem} width={4} />
      <Rect transform="translate(31 49)" width={17} height={22} rx={7} fill={detail} />
      <Stroke d="M83 60h7m-8-11 6-4m-6 26 6 4" color={detail} width={3.5} />
    </G>
  );
}

function HeartEmblem({ emblem, detail, field }: BadgeColors): ReactElement {
  return (
    <>
      <Path
        d="M60 86C43 75 33 65 33 54c0-16 20-20 27-7 7-13 27-9 27 7 0 11-10 21-27 32Z"
        fill={emblem}
      />
      <Mirrored>
        <Stroke d="M46 59q3.5-5 7 0" color={field} width={2.8} />
      </Mirrored>
      <Stroke d="M55 66q5 5 10 0" color={field} width={2.8} />
      <Sparkle x={60} y={32} radius={6} color={detail} />
    </>
  );
}

function FlameEmblem({ emblem, detail, field }: BadgeColors): ReactElement {
  return (
    <>
      <Path
        d="M59 27c3 10 12 14 14 24q4-2 5-7c12 20 6 45-18 45S30 66 42 48q1 5 5 7c-1-12 4-21 12-28Z"
        fill={detail}
      />
      <Path d="M60 49c7 8 15 14 15 24a15 14 0 0 1-30 0c0-10 8-16 15-24Z" fill={emblem} />
      <Stroke d="M54 66h12l-7 14" color={field} width={4.2} />
    </>
  );
}

function TrophyEmblem({ emblem, detail, field }: BadgeColors): ReactElement {
  return (
    <>
      <Mirrored>
        <Stroke d="M45 43H35q-1 16 13 18" color={detail} width={4} />
      </Mirrored>
      <Stroke d="M60 68v12" color={detail} width={7} />
      <RoundedShape d="M44 37h32v14c0 25-32 25-32 0Z" color={emblem} />
      <Rect transform="translate(46 79)" width={28} height={8} rx={3.5} fill={emblem} />
      <Sparkle x={60} y={51} radius={9} color={field} />
    </>
  );
}

const BADGES: Record<BadgeCode, { Emblem: ComponentType<BadgeColors>; colors: BadgeColors }> = {
  first_report: {
    Emblem: PinEmblem,
    colors: {
      rim: '#6be6d3',
      field: palette.tealShade,
      emblem: palette.cream,
      detail: palette.gold,
    },
  },
  ten_reports: {
    Emblem: MegaphoneEmblem,
    colors: { rim: palette.sky, field: palette.navy, emblem: palette.cream, detail: palette.gold },
  },
  fifty_thanks: {
    Emblem: HeartEmblem,
    colors: { rim: '#f9a8d4', field: '#c9437e', emblem: palette.cream, detail: palette.gold },
  },
  seven_day_streak: {
    Emblem: FlameEmblem,
    colors: {
      rim: palette.orange,
      field: palette.redShade,
      emblem: palette.cream,
      detail: palette.gold,
    },
  },
  monthly_winner: {
    Emblem: TrophyEmblem,
    colors: {
      rim: palette.gold,
      field: '#5a3fb5',
      emblem: palette.gold,
      detail: palette.goldShade,
    },
  },
};

interface AchievementBadgeProps {
  code: BadgeCode;
  isEarned: boolean;
  size?: number;
}

export function AchievementBadge({
  code,
  isEarned,
  size = 72,
}: AchievementBadgeProps): ReactElement {
  const { Emblem, colors: earnedColors } = BADGES[code];
  const colors = isEarned ? earnedColors : LOCKED_COLORS;
  return (
    <Canvas size={size}>
      <RoundedShape d={HEXAGON_PATH} color={colors.rim} width={18} />
      <RoundedShape d={HEXAGON_PATH} color={colors.field} width={5} />
      <Path d="M60 9 16 34.5v51l88-51Z" fill={palette.white} opacity={isEarned ? 0.1 : 0.02} />
      <Emblem {...colors} />
      {!isEarned && (
        <>
          <Circle cx={96} cy={96} r={17} fill={colors.rim} />
          <Stroke d="M91.5 94v-3a4.5 4.5 0 0 1 9 0v3" color="#c6c8cc" width={2.6} />
          <Rect transform="translate(88 93)" width={16} height={12} rx={3} fill="#c6c8cc" />
        </>
      )}
    </Canvas>
  );
}
