import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DepartureStatus } from '@/api/departures';
import { useFormatters } from '@/hooks/use-formatters';
import { formatParisDate, formatTimeOfDay } from '@/lib/paris-time';
import { toServerTime } from '@/stores/server-clock-store';
import { Banner } from '@/ui/banner';
import { LiveDot } from '@/ui/live-dot';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useDepartureStrings } from './departures.i18n';

/** Two refreshes. An older answer comes from the cache, and cannot vouch for the feed. */
const MAX_CURRENT_AGE_MS = 60_000;

interface StatusProps {
  status: DepartureStatus;
  now: Date;
}

interface StatusLineProps extends StatusProps {
  query: { isError: boolean; dataUpdatedAt: number };
}

function isSameParisDay(first: string, second: Date): boolean {
  return formatParisDate(first, 'fr-FR', {}) === formatParisDate(second, 'fr-FR', {});
}

/** Says where the times come from, and when they were produced. */
export function DataStatusLine({ status, query, now }: StatusLineProps): ReactElement {
  const t = useDepartureStrings();
  const { formatDay } = useFormatters();
  const { source, updatedAt, isStale } = status;
  const cacheAgeMs = now.getTime() - toServerTime(query.dataUpdatedAt).getTime();
  const isOutdated =
    source !== 'scheduled' && (isStale || query.isError || cacheAgeMs > MAX_CURRENT_AGE_MS);
  const isLive = source === 'realtime' && !isOutdated;

  function formatStatus(): string {
    if (source === 'scheduled') {
      return t('status.scheduled');
    }
    const day = isSameParisDay(updatedAt, now) ? '' : `${formatDay(updatedAt)} `;
    const time = day + formatTimeOfDay(updatedAt);
    return isOutdated ? t('status.lastUpdate', { time }) : `${t(`status.${source}`)} · ${time}`;
  }

  const idleColor = isOutdated ? colors.warning : colors.textMuted;
  return (
    <View style={styles.line}>
      <LiveDot color={isLive ? colors.success : idleColor} isPulsing={isLive} />
      <Text color="textMuted" style={styles.text} isTabular>
        {formatStatus()}
      </Text>
    </View>
  );
}

export function StaleFeedBanner({ status, now }: StatusProps): ReactElement | null {
  const t = useDepartureStrings();
  const { formatAge } = useFormatters();
  if (!status.isStale) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="rss-off"
      title={t('staleTitle')}
      message={t('staleMessage', { age: formatAge(status.updatedAt, now) })}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  text: { flexShrink: 1 },
});
