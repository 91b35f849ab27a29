import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/api/journeys';
import { useFormatters } from '@/hooks/use-formatters';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { JourneyGroup } from './group-journeys';
import { JourneyOption } from './journey-option';
import { useJourneyStrings } from './journeys.i18n';

interface AlternativeRowProps {
  journey: Journey;
  onPress: () => void;
}

function AlternativeRow({ journey, onPress }: AlternativeRowProps): ReactElement {
  const t = useJourneyStrings();
  const duration = useFormatters().formatDuration(journey.durationMin);
  const departure = formatTimeOfDay(journey.departureAt);
  const arrival = formatTimeOfDay(journey.arrivalAt);
  return (
    <Touchable
      aria-label={[t('sameRoute'), duration, t('timeSpan', { departure, arrival })].join(', ')}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Text color="textSecondary" style={styles.times} isTabular>
        {`${departure} – ${arrival}`}
      </Text>
      <Text variant="label" color="textSecondary" isTabular>
        {duration}
      </Text>
      <Icon name="chevron-right" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

interface JourneyGroupCardProps {
  group: JourneyGroup;
  onOpen: (journey: Journey) => void;
}

/** A route's best option in full, then one row for each of its other departures. */
export function JourneyGroupCard({ group, onOpen }: JourneyGroupCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <JourneyOption journey={group.best} onPress={() => onOpen(group.best)} />
      {group.alternatives.map((journey) => (
        <View key={journey.id}>
          <Divider />
          <AlternativeRow journey={journey} onPress={() => onOpen(journey)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  times: { flex: 1 },
});
