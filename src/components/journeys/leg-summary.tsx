import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/api/journeys';
import { MarkedLineBadge } from '@/components/departures/marked-line-badge';
import { useLineDisruptions } from '@/components/departures/use-line-disruptions';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useJourneyStrings } from './journeys.i18n';

/** The badges of a journey's lines, between its first and its last walk. */
export function LegSummary({ journey: { legs } }: { journey: Journey }): ReactElement {
  const t = useJourneyStrings();
  const getLineDisruptions = useLineDisruptions();
  if (legs.every((leg) => leg.kind === 'walk')) {
    return (
      <View style={styles.step}>
        <Icon name="walk" size={28} />
        <Text variant="headline">{t('onFoot')}</Text>
      </View>
    );
  }

  const steps = legs.filter(
    (leg, index) => leg.kind === 'ride' || index === 0 || index === legs.length - 1,
  );
  return (
    <View style={styles.steps}>
      {steps.map((leg, index) => (
        <View key={index} style={styles.step}>
          {index > 0 && <Icon name="chevron-right" size={16} color={colors.textMuted} />}
          {leg.kind === 'ride' ? (
            <MarkedLineBadge line={leg.line} disruptions={getLineDisruptions(leg.lineId)} />
          ) : (
            <View style={styles.walk}>
              <Icon name="walk" color={colors.textSecondary} />
              <Text variant="captionStrong" color="textSecondary" isTabular>
                {leg.durationMin}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  walk: { flexDirection: 'row', alignItems: 'flex-end' },
});
