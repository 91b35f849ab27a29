import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing } from './tokens';
import { useLoopProgress } from './use-loop-progress';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

interface SkeletonGroupProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks with one animation, and announces them as one loading indicator. */
export function SkeletonGroup({ label, children, style }: SkeletonGroupProps): ReactElement {
  const progress = useLoopProgress(true);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.5 * Math.sin(progress.get() * Math.PI),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={label}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonListProps {
  label: string;
  rowCount?: number;
  hasLeading?: boolean;
  hasTrailing?: boolean;
}

export function SkeletonList({
  label,
  rowCount = 6,
  hasLeading = true,
  hasTrailing = true,
}: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasLeading && <Skeleton height={32} width={32} radius={radii.full} />}
          <View style={styles.texts}>
            <Skeleton height={14} width={index % 2 === 0 ? '72%' : '56%'} />
            <Skeleton height={10} width={index % 3 === 0 ? '34%' : '44%'} />
          </View>
          {hasTrailing && <Skeleton height={22} width={44} />}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
