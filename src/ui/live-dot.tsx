import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from './tokens';
import { useLoopProgress } from './use-loop-progress';

interface LiveDotProps {
  color?: string;
  size?: number;
  isPulsing?: boolean;
}

export function LiveDot({
  color = colors.success,
  size = 8,
  isPulsing = true,
}: LiveDotProps): ReactElement {
  const progress = useLoopProgress(isPulsing);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + 1.6 * progress.get() }],
  }));
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return (
    <View aria-hidden style={disc}>
      <Animated.View style={[StyleSheet.absoluteFill, disc, ringStyle]} />
    </View>
  );
}
