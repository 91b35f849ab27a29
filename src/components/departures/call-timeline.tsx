import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DepartureDetail } from '@/api/departures';
import { TimelineTrack } from '@/components/common/timeline-track';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Card } from '@/ui/card';
import { getVisibleColor } from '@/ui/color';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CallTime } from './countdown';
import { useDepartureStrings } from './departures.i18n';

interface CallRowProps {
  call: DepartureDetail['calls'][number];
  color: string;
  isFirst: boolean;
  isLast: boolean;
}

function CallRow({ call, color, isFirst, isLast }: CallRowProps): ReactElement {
  const t = useDepartureStrings();
  const { stopId, stopName, expectedAt, cancelled, canAlight } = call;
  const isEnd = isFirst || isLast;
  const restriction = canAlight ? undefined : t('noAlighting');
  const note = cancelled ? t('skipped') : restriction;
  const servedDot = isEnd ? 'major' : 'minor';
  return (
    <Touchable
      aria-label={[stopName, !cancelled && formatTimeOfDay(expectedAt), note]
        .filter(Boolean)
        .join(', ')}
      feedback="highlight"
      onPress={() => router.push(`/stops/${stopId}`)}
      style={styles.row}
    >
      <TimelineTrack
        railAbove={isFirst ? 'none' : { color }}
        railBelow={isLast ? 'none' : { color }}
        dot={cancelled ? 'skipped' : servedDot}
      />
      <View style={styles.name}>
        <Text variant={isEnd ? 'headline' : 'bodyLarge'} color={cancelled ? 'textMuted' : 'text'}>
          {stopName}
        </Text>
        {note !== undefined && (
          <Text variant="captionStrong" color={cancelled ? 'danger' : 'textMuted'}>
            {note}
          </Text>
        )}
      </View>
      <CallTime call={call} variant="body" />
    </Touchable>
  );
}

/** The boarding stop and every later stop of the trip, with their times. */
export function CallTimeline({
  detail: { departure, calls },
}: {
  detail: DepartureDetail;
}): ReactElement {
  const color = getVisibleColor(departure.line.color);
  const allCalls = [{ ...departure, canAlight: true }, ...calls];
  return (
    <Card isPadded={false} style={styles.card}>
      {allCalls.map((call, index) => (
        <CallRow
          key={index}
          call={call}
          color={color}
          isFirst={index === 0}
          isLast={index === calls.length}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
});
