import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useNow } from '@/hooks/use-now';
import { projectToViewport, projectToWorld } from '@/lib/mercator';
import type { Point } from '@/lib/mercator';
import { REPORT_TYPE_STYLES } from '@/ui/report-types';
import { radii } from '@/ui/tokens';
import { useLoopProgress } from '@/ui/use-loop-progress';

import type { ReportPin } from './report-pins';
import { toLatLng } from './viewport';
import type { Viewport } from './viewport';

const MAX_PULSE_AGE_MIN = 15;
const RING_SIZE = 36;
const RING_GROWTH = 1.2;

function Ring({ center, color }: { center: Point; color: string }): ReactElement {
  const progress = useLoopProgress(true);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + RING_GROWTH * progress.get() }],
  }));
  const placement = { left: center.x - RING_SIZE / 2, top: center.y - RING_SIZE / 2 };
  return <Animated.View style={[styles.ring, placement, { borderColor: color }, animatedStyle]} />;
}

interface PinPulseProps {
  pin: ReportPin;
  viewport: Viewport;
  topInset: number;
}

/** A view above the map, since an image marker cannot animate. Mount it while the map is still. */
export function PinPulse({ pin, viewport, topInset }: PinPulseProps): ReactElement | null {
  const { createdAt, type, isResolved } = pin.newestReport;
  const isRecent = differenceInMinutes(useNow(), createdAt) < MAX_PULSE_AGE_MIN;
  const isMotionReduced = useReducedMotion();
  if (!isRecent || isResolved || isMotionReduced) {
    return null;
  }
  const { x, y } = projectToViewport(projectToWorld(toLatLng(pin)), viewport, viewport.size);
  return <Ring center={{ x, y: y + topInset }} color={REPORT_TYPE_STYLES[type].color} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
