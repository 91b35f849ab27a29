import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durationsMs } from './tokens';

/** Runs from 0 to 1 repeatedly. Stays at 0 when disabled or under reduced motion. */
export function useLoopProgress(isEnabled: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEnabled || isMotionReduced) {
      return undefined;
    }
    progress.set(
      withRepeat(withTiming(1, { duration: durationsMs.pulse, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isEnabled, isMotionReduced, progress]);

  return progress;
}
