import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRideLegs } from '@/api/journeys';
import type { Journey, RideLeg, WalkLeg } from '@/api/journeys';
import { AlertBell } from '@/components/alerts/alert-bell';
import type { Rail } from '@/components/common/timeline-track';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatTimeOfDay } from '@/lib/paris-time';
import { useNetworkId } from '@/stores/preferences-store';
import { Card } from '@/ui/card';
import { getVisibleColor } from '@/ui/color';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import type { CompleteSearch } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { RideStep } from './ride-step';
import { LocationRow, TimelineRow } from './timeline-row';
import { countClockMinutes } from './update-journey';
import { useJourneyLabels } from './use-journey-labels';

type Leg = Journey['legs'][number];

function getRail(leg: Leg | undefined): Rail {
  if (leg === undefined) {
    return 'none';
  }
  return leg.kind === 'ride' ? { color: getVisibleColor(leg.line.color) } : 'walk';
}

function WalkStep({ leg, nextLeg }: { leg: WalkLeg; nextLeg: Leg | undefined }): ReactElement {
  const t = useJourneyStrings();
  const { formatDuration } = useFormatters();
  const isChange = leg.from.stopId !== null && leg.from.stopId === leg.to.stopId;
  const waitMin = nextLeg
    ? countClockMinutes(leg.departureAt, nextLeg.departureAt) - leg.durationMin
    : 0;
  return (
    <TimelineRow railAbove="walk">
      <View style={styles.walk}>
        <Icon name="walk" color={colors.textMuted} />
        <View style={styles.walkText}>
          <Text color="textSecondary">
            {t(isChange && nextLeg ? 'change' : 'walk', {
              duration: formatDuration(leg.durationMin),
            })}
          </Text>
          {waitMin > 0 && (
            <Text variant="caption" color="textMuted">
              {t('wait', { duration: formatDuration(waitMin) })}
            </Text>
          )}
        </View>
      </View>
    </TimelineRow>
  );
}

/** Without a first walk the rider chose the stop, and the bell asks how far it is. */
function FirstRideBell({
  journey,
  ride,
}: {
  journey: Journey;
  ride: RideLeg;
}): ReactElement | null {
  const now = useNow();
  const networkId = useNetworkId();
  const { formatRide } = useJourneyLabels();
  const firstLeg = journey.legs.at(0);
  if (Date.parse(ride.departureAt) <= now.getTime()) {
    return null;
  }
  return (
    <AlertBell
      networkId={networkId}
      departureKey={ride.departureKey}
      walkMin={firstLeg?.kind === 'walk' ? firstLeg.durationMin : null}
      departureLabel={`${formatRide(ride)}, ${formatTimeOfDay(ride.scheduledAt)}`}
    />
  );
}

interface JourneyTimelineProps {
  journey: Journey;
  search: CompleteSearch;
  hasBell: boolean;
  onAvoidLine: (lineId: string) => void;
}

export function JourneyTimeline(props: JourneyTimelineProps): ReactElement {
  const { journey, search, hasBell, onAvoidLine } = props;
  const { formatEndpoint } = useJourneyLabels();
  const { legs } = journey;
  const firstRide = listRideLegs(journey).at(0);
  const lastLeg = legs.at(-1);
  return (
    <Card isPadded={false} style={styles.card}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          <LocationRow
            name={leg.from.name ?? formatEndpoint(search.origin)}
            instant={leg.departureAt}
            railAbove={getRail(legs[index - 1])}
            railBelow={getRail(leg)}
            action={hasBell && leg === firstRide && <FirstRideBell journey={journey} ride={leg} />}
          />
          {leg.kind === 'walk' ? (
            <WalkStep leg={leg} nextLeg={legs[index + 1]} />
          ) : (
            <RideStep leg={leg} rail={getRail(leg)} onAvoid={() => onAvoidLine(leg.lineId)} />
          )}
        </Fragment>
      ))}
      <LocationRow
        name={lastLeg?.to.name ?? formatEndpoint(search.destination)}
        instant={journey.arrivalAt}
        railAbove={getRail(lastLeg)}
        railBelow="none"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  walk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  walkText: { flex: 1 },
});
