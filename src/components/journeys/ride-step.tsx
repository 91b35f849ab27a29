import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RideLeg } from '@/api/journeys';
import type { Rail } from '@/components/common/timeline-track';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useDepartureStrings } from '@/components/departures/departures.i18n';
import { useDepartureLabels } from '@/components/departures/use-departure-labels';
import { useFormatters } from '@/hooks/use-formatters';
import { Icon } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useJourneyStrings } from './journeys.i18n';
import { TagRow } from './tag-row';
import { LocationRow, TimelineRow } from './timeline-row';
import { useDisruptionTags } from './use-disruption-tags';
import type { TagContent } from './use-disruption-tags';
import { useJourneyLabels } from './use-journey-labels';

interface RideStepProps {
  leg: RideLeg;
  rail: Rail;
  onAvoid: () => void;
}

function useRideTags(leg: RideLeg): TagContent[] {
  const tDeparture = useDepartureStrings();
  const delay = useDepartureLabels().formatDelay(leg.delayMin);
  const tags = [...useDisruptionTags()([leg])];
  if (delay !== undefined) {
    tags.push({ label: delay, tone: leg.delayMin > 0 ? 'warning' : 'info' });
  }
  if (leg.track !== null) {
    tags.push({ label: tDeparture('track', { track: leg.track }) });
  }
  return tags;
}

/** The line, its direction and its state. It opens the Line screen. */
function RideLine({ leg }: { leg: RideLeg }): ReactElement {
  const t = useJourneyStrings();
  const { formatRide } = useJourneyLabels();
  const tags = useRideTags(leg);
  const direction = t('towards', { direction: leg.direction });
  return (
    <Touchable
      aria-label={[formatRide(leg), ...tags.map((tag) => tag.label)].join(', ')}
      onPress={() => router.push(`/lines/${leg.lineId}`)}
      style={styles.line}
    >
      <View style={styles.lineTitle}>
        <LineBadge line={leg.line} />
        <Text color="textSecondary" style={styles.direction}>
          {leg.missionCode === null ? direction : `${direction} · ${leg.missionCode}`}
        </Text>
        <Icon name="chevron-right" size={18} color={colors.textMuted} />
      </View>
      <TagRow tags={tags} />
    </Touchable>
  );
}

/** What lies between the boarding stop and the alighting stop. */
export function RideStep({ leg, rail, onAvoid }: RideStepProps): ReactElement {
  const t = useJourneyStrings();
  const { formatDuration } = useFormatters();
  const { formatLineName } = useLineLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const { intermediateStops } = leg;
  const isExpandable = intermediateStops.length > 0;
  const summary = (
    <Text color="textMuted">
      {`${t('stops', { count: intermediateStops.length + 1 })} · ${formatDuration(leg.durationMin)}`}
    </Text>
  );
  return (
    <>
      <TimelineRow railAbove={rail}>
        <RideLine leg={leg} />
        <View style={styles.actions}>
          {isExpandable ? (
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              {summary}
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color={colors.textMuted}
              />
            </Touchable>
          ) : (
            summary
          )}
          <Touchable
            aria-label={t('avoidLineLabel', { line: formatLineName(leg.line) })}
            onPress={onAvoid}
            style={styles.toggle}
          >
            <Text variant="captionStrong" color="textSecondary" style={styles.avoid}>
              {t('avoidLine')}
            </Text>
          </Touchable>
        </View>
      </TimelineRow>
      {isExpanded &&
        intermediateStops.map(({ name, arrivalAt }, index) => (
          <LocationRow
            key={index}
            name={name}
            instant={arrivalAt}
            railAbove={rail}
            railBelow={rail}
            isMinor
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  lineTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  direction: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  avoid: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
