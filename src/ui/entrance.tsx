import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from './tokens';

interface EntranceProps {
  children: ReactNode;
  /** Vertical distance travelled; negative values enter from above. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
}

/** Slides its children in on mount. `withTiming` skips to the end under reduced motion. */
export function Entrance({ children, offsetY = 12, style }: EntranceProps): ReactElement {
  const translateY = useSharedValue(offsetY);
  useEffect(() => {
    translateY.set(withTiming(0, { duration: durationsMs.normal }));
  }, [translateY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
