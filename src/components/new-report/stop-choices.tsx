import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { toServerTime } from '@/stores/server-clock-store';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { colors, MIN_TARGET_SIZE, spacing } from '@/ui/tokens';

import { useNewReportStrings } from './new-report.i18n';
import type { ReportTarget } from './use-report-target';

interface StopChoicesProps {
  target: ReportTarget;
  isLocating: boolean;
}

function StopChips({ stops, stop: selectedStop, selectStop }: ReportTarget): ReactElement {
  const t = useNewReportStrings();
  const { formatDistance } = useFormatters();
  return (
    <View role="radiogroup" aria-label={t('stop')} style={styles.chips}>
      <ChipRow>
        {stops.map((stop) => (
          <Chip
            key={stop.id}
            role="radio"
            icon="map-marker"
            label={`${stop.name} · ${formatDistance(stop.distanceM ?? 0)}`}
            isSelected={stop.id === selectedStop?.id}
            onPress={() => selectStop(stop)}
          />
        ))}
        <Chip
          role="radio"
          label={t('noStop')}
          isSelected={selectedStop === null}
          onPress={() => selectStop(null)}
        />
      </ChipRow>
    </View>
  );
}

export function StopChoices({ target, isLocating }: StopChoicesProps): ReactElement {
  const t = useNewReportStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const { stops, stopsStatus, stopsSavedAtMs } = target;
  const hint =
    stopsSavedAtMs === null
      ? t('optional')
      : t('savedStops', { age: formatAge(toServerTime(stopsSavedAtMs), now) });
  return (
    <View style={styles.section}>
      <SectionHeader title={t('stop')} hint={hint} />
      {stops.length > 0 ? (
        <StopChips {...target} />
      ) : (
        <View role="status" style={styles.status}>
          {stopsStatus === 'pending' && <ActivityIndicator aria-hidden color={colors.textMuted} />}
          <Text color="textMuted" style={styles.statusText}>
            {isLocating ? t('locating') : t(`emptyStops.${stopsStatus}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chips: { marginHorizontal: -spacing.lg },
  status: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusText: { flex: 1 },
});
