import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLines } from '@/api/lines';
import { useLineLabels } from '@/components/common/use-line-labels';
import { Card } from '@/ui/card';
import { LineBadge } from '@/ui/line-badge';
import { Section } from '@/ui/section-header';
import { MIN_TARGET_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useSearchStrings } from './search.i18n';

/** Buses complete the grid of a network with few rail lines, up to this total. */
const MIN_LINE_COUNT = 18;

interface MainLinesProps {
  onSelect: (lineId: string) => void;
}

export function MainLines({ onSelect }: MainLinesProps): ReactElement | null {
  const t = useSearchStrings();
  const { formatLineName } = useLineLabels();
  // A badge alone cannot tell namesakes apart; only they carry `termini`.
  const lines = (useLines().data ?? [])
    .filter((line) => line.termini === undefined)
    .filter((line, index) => line.mode !== 'bus' || index < MIN_LINE_COUNT);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Section title={t('section.line')}>
      <Card isPadded={false}>
        <View style={styles.grid}>
          {lines.map((line) => (
            <Touchable
              key={line.id}
              aria-label={formatLineName(line)}
              style={styles.cell}
              onPress={() => {
                onSelect(line.id);
              }}
            >
              <LineBadge line={line} />
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: {
    minWidth: MIN_TARGET_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
