import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLinesWithIds } from '@/api/lines';
import { useLineLabels } from '@/components/common/use-line-labels';
import { ChipRow } from '@/ui/chip';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { MarkedLineBadge } from './marked-line-badge';
import { useLineDisruptions } from './use-line-disruptions';

/** A stop's lines as badges, each of which opens its line. */
export function StopLines({ lineIds }: { lineIds: string[] }): ReactElement {
  const lines = useLinesWithIds(lineIds);
  const { formatLineName } = useLineLabels();
  const getLineDisruptions = useLineDisruptions();
  return (
    <ChipRow gutter={spacing.sm}>
      {lines.map((line) => (
        <Touchable
          key={line.id}
          aria-label={formatLineName(line)}
          onPress={() => router.push(`/lines/${line.id}`)}
          style={styles.line}
        >
          <MarkedLineBadge line={line} disruptions={getLineDisruptions(line.id)} />
        </Touchable>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.md },
});
