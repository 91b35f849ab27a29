import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTimeOfDay } from '@/lib/paris-time';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

const TIME_WIDTH = 46;
const TRACK_WIDTH = 18;
const RAIL_WIDTH = 6;

/** A line's colour, the grey of a walk, or nothing beyond an end of the journey. */
export type Rail = { color: string } | 'walk' | 'none';

function RailSegment({ rail }: { rail: Rail }): ReactElement {
  const rideStyle = typeof rail === 'object' && { width: RAIL_WIDTH, backgroundColor: rail.color };
  return <View style={[styles.rail, rail === 'walk' && styles.walkRail, rideStyle]} />;
}

interface TimelineRowProps {
  time?: ReactNode;
  railAbove: Rail;
  railBelow?: Rail;
  marker?: ReactNode;
  children: ReactNode;
}

/** The three columns of the timeline: time, rail and content. */
export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { time, railAbove, railBelow = railAbove, marker, children } = props;
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ width: TIME_WIDTH * fontScale }}>{time}</View>
      <View style={styles.track}>
        <RailSegment rail={railAbove} />
        <RailSegment rail={railBelow} />
        {marker}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface PlaceRowProps {
  name: string;
  instant: string;
  railAbove: Rail;
  railBelow: Rail;
  /** An intermediate stop is smaller than one where the rider does something. */
  isMinor?: boolean;
}

export function PlaceRow({
  name,
  instant,
  isMinor = false,
  ...rails
}: PlaceRowProps): ReactElement {
  const time = formatTimeOfDay(instant);
  const rideRail = [rails.railAbove, rails.railBelow].find((rail) => typeof rail === 'object');
  const borderColor = rideRail?.color ?? colors.textMuted;
  return (
    <View accessible role="group" aria-label={`${time}, ${name}`}>
      <TimelineRow
        {...rails}
        time={
          <Text
            variant={isMinor ? 'body' : 'label'}
            color={isMinor ? 'textMuted' : 'text'}
            isTabular
          >
            {time}
          </Text>
        }
        marker={<View style={[styles.dot, isMinor && styles.minorDot, { borderColor }]} />}
      >
        <Text
          variant={isMinor ? 'body' : 'headline'}
          color={isMinor ? 'textSecondary' : 'text'}
          style={styles.name}
        >
          {name}
        </Text>
      </TimelineRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    width: TRACK_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rail: { flex: 1 },
  walkRail: { width: 2, backgroundColor: colors.borderStrong },
  content: { flex: 1, paddingLeft: spacing.xs },
  name: { paddingVertical: spacing.xs },
  dot: {
    position: 'absolute',
    width: TRACK_WIDTH,
    height: TRACK_WIDTH,
    borderRadius: radii.full,
    borderWidth: 4,
    backgroundColor: colors.text,
  },
  minorDot: { width: 10, height: 10, borderWidth: 2 },
});
