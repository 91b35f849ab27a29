import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from './tokens';

const PIECE_COUNT = 14;
const BURST_DURATION_MS = 900;
const PIECE_COLORS = [colors.gold, colors.danger, colors.success, colors.info];
const DISTANCE_RATIOS = [1, 0.82, 0.93];

interface PieceProps {
  index: number;
  radius: number;
  progress: SharedValue<number>;
}

function Piece({ index, radius, progress }: PieceProps): ReactElement {
  const angleRad = (2 * Math.PI * (index + 0.3)) / PIECE_COUNT;
  const distance = radius * (DISTANCE_RATIOS[index % DISTANCE_RATIOS.length] ?? 1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angleRad) * distance * progress.get() },
      { translateY: Math.sin(angleRad) * distance * progress.get() },
      { rotate: `${index * 67 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  const shape = index % 3 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[styles.piece, shape, { backgroundColor }, animatedStyle]} />;
}

/** Bursts once from the centre of its parent, then stays around it. */
export function Confetti({ radius }: { radius: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', borderRadius: 3 },
  dot: { width: 5, height: 5 },
  strip: { width: 4, height: 9 },
});
