import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/ui/tokens';

const TRACK_WIDTH = 18;
const RAIL_WIDTH = 6;

/** A line's colour, the grey of a walk, or nothing beyond an end of the timeline. */
export type Rail = { color: string } | 'walk' | 'none';

export interface TimelineTrackProps {
  railAbove: Rail;
  railBelow?: Rail;
  dot?: 'major' | 'minor' | 'skipped';
}

function RailSegment({ rail }: { rail: Rail }): ReactElement {
  const rideStyle = typeof rail === 'object' && { width: RAIL_WIDTH, backgroundColor: rail.color };
  return <View style={[styles.rail, rail === 'walk' && styles.walkRail, rideStyle]} />;
}

/** The rail beside one row of a timeline. It stretches to the row's height. */
export function TimelineTrack({
  railAbove,
  railBelow = railAbove,
  dot,
}: TimelineTrackProps): ReactElement {
  const rideRail = [railAbove, railBelow].find((rail) => typeof rail === 'object');
  const borderColor = rideRail?.color ?? colors.textMuted;
  return (
    <View style={styles.track}>
      <RailSegment rail={railAbove} />
      <RailSegment rail={railBelow} />
      {dot && <View style={[styles.dot, { borderColor }, styles[dot]]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rail: { flex: 1 },
  walkRail: { width: 2, backgroundColor: colors.borderStrong },
  dot: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 2,
    backgroundColor: colors.text,
  },
  major: { width: TRACK_WIDTH, height: TRACK_WIDTH, borderWidth: 4 },
  minor: { width: 12, height: 12 },
  skipped: {
    width: 12,
    height: 12,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
});
