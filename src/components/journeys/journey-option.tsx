import { differenceInMinutes } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRideLegs } from '@/api/journeys';
import type { Journey } from '@/api/journeys';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Card } from '@/ui/card';
import { LiveDot } from '@/ui/live-dot';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useJourneyStrings } from './journeys.i18n';
import { LegSummary } from './leg-summary';
import { countDaysBetween } from './paris-clock';
import { TagRow } from './tag-row';
import { useDisruptionTags } from './use-disruption-tags';
import type { TagContent } from './use-disruption-tags';
import { useJourneyLabels } from './use-journey-labels';

interface JourneyOptionProps {
  journey: Journey;
  onPress?: () => void;
}

/** What sets the option apart: the lines that it avoids, their cost, and its day. */
function useOptionTags(journey: Journey, now: Date): TagContent[] {
  const t = useJourneyStrings();
  const { formatDuration } = useFormatters();
  const { formatLineId, formatRelativeDay } = useJourneyLabels();
  const { avoidedLineIds, extraMin, departureAt } = journey;
  const tags: TagContent[] = [];
  if (avoidedLineIds.length > 0) {
    const lines = avoidedLineIds.map(formatLineId).join(', ');
    tags.push({ label: t('avoids', { lines }), tone: 'success', icon: 'directions-fork' });
  }
  if (extraMin !== null) {
    const duration = formatDuration(extraMin);
    tags.push({ label: extraMin > 0 ? t('extraTime', { duration }) : t('noExtraTime') });
  }
  if (countDaysBetween(now, departureAt) !== 0) {
    tags.push({ label: formatRelativeDay(departureAt, now), tone: 'info', icon: 'calendar' });
  }
  return tags;
}

/** One option as a card: lines, duration, times and disruptions. It reads as one sentence. */
export function JourneyOption({ journey, onPress }: JourneyOptionProps): ReactElement {
  const t = useJourneyStrings();
  const now = useNow();
  const { formatDuration } = useFormatters();
  const { formatLineName } = useLineLabels();
  const rides = listRideLegs(journey);
  const tags = [...useOptionTags(journey, now), ...useDisruptionTags()(rides)];
  const firstRide = rides.at(0);
  const isLive = now.toISOString() < (firstRide?.liveUntil ?? '');
  const departure = formatTimeOfDay(journey.departureAt);
  const arrival = formatTimeOfDay(journey.arrivalAt);
  const duration = formatDuration(journey.durationMin);

  function formatCountdown(): string | undefined {
    const minutesLeft = differenceInMinutes(journey.departureAt, now);
    if (!firstRide || minutesLeft >= minutesInHour) {
      return undefined;
    }
    if (minutesLeft < 0) {
      return t('departed');
    }
    return minutesLeft === 0 ? t('leaveNow') : t('leaveIn', { count: minutesLeft });
  }

  const countdown = formatCountdown();
  const details = [
    firstRide &&
      t('firstRide', {
        time: formatTimeOfDay(firstRide.departureAt),
        stop: firstRide.from.name ?? '',
      }),
    firstRide && journey.walkMin > 0 && t('walk', { duration: formatDuration(journey.walkMin) }),
  ].filter(Boolean);
  const label = [
    firstRide ? rides.map((leg) => formatLineName(leg.line)).join(', ') : t('onFoot'),
    duration,
    t('timeSpan', { departure, arrival }),
    journey.transferCount > 0 && t('transfers', { count: journey.transferCount }),
    countdown,
    ...details,
    ...tags.map((tag) => tag.label),
  ];

  return (
    <Card accessibilityLabel={label.filter(Boolean).join(', ')} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.legs}>
          <LegSummary journey={journey} />
        </View>
        <Text variant="figure" isTabular>
          {duration}
        </Text>
      </View>
      <View style={styles.texts}>
        <View style={styles.times}>
          <Text variant="headline" isTabular>{`${departure} – ${arrival}`}</Text>
          {countdown !== undefined && (
            <View style={styles.countdown}>
              {isLive && <LiveDot color={colors.success} />}
              <Text variant="label" color={isLive ? 'success' : 'textSecondary'} isTabular>
                {countdown}
              </Text>
            </View>
          )}
        </View>
        {details.length > 0 && <Text color="textMuted">{details.join(' · ')}</Text>}
      </View>
      <TagRow tags={tags} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  legs: { flex: 1 },
  texts: { gap: spacing.xxs },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
