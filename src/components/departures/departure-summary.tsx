import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { useFormatters } from '@/hooks/use-formatters';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { CallTime, Countdown } from './countdown';
import { DepartureTags } from './departure-tags';
import type { DepartureTiming } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { useDepartureLabels } from './use-departure-labels';

interface DepartureSummaryProps {
  departure: Departure;
  timing: DepartureTiming;
}

function WalkAdvice({ departure, timing }: DepartureSummaryProps): ReactElement | null {
  const t = useDepartureStrings();
  const { formatWalk } = useDepartureLabels();
  const { walkMin, catchableUntil } = departure;
  if (walkMin === null || catchableUntil === null) {
    return null;
  }
  const color = timing.isCatchable ? 'success' : 'textMuted';
  const advice = timing.isCatchable
    ? t('leaveBefore', { time: formatTimeOfDay(catchableUntil) })
    : t('notCatchable');
  return (
    <View style={styles.walk}>
      <Icon name="walk" size={18} color={colors[color]} />
      <Text variant="label" color={color} style={styles.fill}>
        {formatWalk(walkMin)} · {advice}
      </Text>
    </View>
  );
}

export function DepartureSummary({ departure, timing }: DepartureSummaryProps): ReactElement {
  const t = useDepartureStrings();
  const { formatDay } = useFormatters();
  const { formatSummary } = useDepartureLabels();
  const { cancelled, stopName, expectedAt } = departure;
  const isUpcoming = !cancelled && !timing.hasDeparted;
  return (
    <View
      accessible
      role="group"
      aria-label={formatSummary(departure, timing)}
      style={styles.summary}
    >
      <View style={styles.headline}>
        <View style={styles.fill}>
          <Text variant="headline">{t('fromStop', { stop: stopName })}</Text>
          {timing.minutesLeft === null ? (
            <Text color="textMuted">{formatDay(expectedAt)}</Text>
          ) : (
            <CallTime call={departure} variant="body" />
          )}
        </View>
        {isUpcoming ? (
          <Countdown departure={departure} timing={timing} variant="hero" />
        ) : (
          <Text variant="figure" color={cancelled ? 'danger' : 'textMuted'}>
            {t(cancelled ? 'cancelled' : 'departed')}
          </Text>
        )}
      </View>
      {isUpcoming && <WalkAdvice departure={departure} timing={timing} />}
      <DepartureTags departure={departure} hasAirConditioningTag />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  walk: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: -spacing.xs },
  fill: { flex: 1 },
});
