import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, durationsMs } from './tokens';

/** Hidden from screen readers: every sheet and dialog has a labelled control that closes it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fast }));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
