import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse } from 'react-native-svg';

import { Icon } from '../icon';
import { colors, radii } from '../tokens';
import { Cat } from './animals/cat';
import { Duck } from './animals/duck';
import { Fox } from './animals/fox';
import { Hedgehog } from './animals/hedgehog';
import { Owl } from './animals/owl';
import { Pigeon } from './animals/pigeon';
import { Sparrow } from './animals/sparrow';
import { Squirrel } from './animals/squirrel';
import { Canvas, Sparkle, Stroke } from './canvas';
import type { MoodProps } from './face-parts';
import { isMascotId, type MascotId, type MascotMood } from './mascot-ids';
import { palette } from './palette';

const HEAD_VIEW_BOX = '12 4 96 96';

const MASCOTS: Record<MascotId, { Animal: ComponentType<MoodProps>; avatarColor: string }> = {
  pigeon: { Animal: Pigeon, avatarColor: '#3b4a78' },
  cat: { Animal: Cat, avatarColor: '#7a3f55' },
  sparrow: { Animal: Sparrow, avatarColor: '#23605f' },
  hedgehog: { Animal: Hedgehog, avatarColor: '#9cc58a' },
  fox: { Animal: Fox, avatarColor: '#27496d' },
  owl: { Animal: Owl, avatarColor: '#322b63' },
  squirrel: { Animal: Squirrel, avatarColor: '#f6d98b' },
  duck: { Animal: Duck, avatarColor: '#2f6496' },
};

function MoodEffects({ mood }: MoodProps): ReactElement | null {
  if (mood === 'sleepy') {
    return <Stroke d="M97 24h6l-6 7h6m3-22h9l-9 10h9" color={palette.sky} />;
  }
  if (mood !== 'celebrating') {
    return null;
  }
  return (
    <>
      <Sparkle x={12} y={24} radius={7} color={palette.gold} />
      <Sparkle x={108} y={34} radius={6} color={palette.gold} />
      <Sparkle x={106} y={98} radius={4.5} color={palette.violet} />
      <Stroke d="M101 14l4-5" color={palette.teal} width={3} />
      <Stroke d="M110 57l5 2" color={palette.red} width={3} />
      <Circle cx={20} cy={7} r={2} fill={palette.blush} />
      <Circle cx={5} cy={40} r={2} fill={palette.sky} />
    </>
  );
}

interface MascotProps {
  /** An id that this version of the app does not know is drawn as the pigeon. */
  id: string;
  mood?: MascotMood;
  size?: number;
}

export function Mascot({ id, mood = 'happy', size = 120 }: MascotProps): ReactElement {
  const { Animal } = MASCOTS[isMascotId(id) ? id : 'pigeon'];
  return (
    <Canvas size={size}>
      <Ellipse cx={60} cy={113} rx={32} ry={4.5} fill={colors.deepest} opacity={0.55} />
      <Animal mood={mood} />
      <MoodEffects mood={mood} />
    </Canvas>
  );
}

interface MascotAvatarProps {
  /** Null or unknown, as for a deleted account, gives a neutral avatar. */
  id: string | null | undefined;
  size?: number;
  isLocked?: boolean;
}

export function MascotAvatar({ id, size = 40, isLocked = false }: MascotAvatarProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (!isMascotId(id)) {
    return (
      <View style={[styles.disc, dimensions]}>
        <Icon name="account" size={size * 0.6} color={colors.textMuted} />
      </View>
    );
  }
  const { Animal, avatarColor } = MASCOTS[id];
  return (
    <View style={dimensions}>
      <View
        style={[
          styles.disc,
          dimensions,
          { backgroundColor: avatarColor },
          isLocked && styles.locked,
        ]}
      >
        <Canvas size={size} viewBox={HEAD_VIEW_BOX}>
          <Animal mood="happy" />
        </Canvas>
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" size={12} color={colors.textOnLight} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  locked: { opacity: 0.8 },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.gold,
  },
});
