import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TimelineTrack } from '@/components/common/timeline-track';
import type { Rail, TimelineTrackProps } from '@/components/common/timeline-track';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

const TIME_WIDTH = 46;

interface TimelineRowProps extends TimelineTrackProps {
  time?: ReactNode;
  children: ReactNode;
}

/** The three columns of the timeline: time, rail and content. */
export function TimelineRow({ time, children, ...track }: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ width: TIME_WIDTH * fontScale }}>{time}</View>
      <TimelineTrack {...track} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface LocationRowProps {
  name: string;
  instant: string;
  railAbove: Rail;
  railBelow: Rail;
  /** An intermediate stop is smaller than one where the rider does something. */
  isMinor?: boolean;
  action?: ReactNode;
}

export function LocationRow({
  name,
  instant,
  isMinor = false,
  action,
  ...rails
}: LocationRowProps): ReactElement {
  const time = formatTimeOfDay(instant);
  return (
    <View style={styles.location}>
      <View accessible role="group" aria-label={`${time}, ${name}`} style={styles.label}>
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
          dot={isMinor ? 'minor' : 'major'}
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
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  location: { flexDirection: 'row' },
  label: { flex: 1 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, paddingLeft: spacing.xs },
  name: { paddingVertical: spacing.xs },
});
