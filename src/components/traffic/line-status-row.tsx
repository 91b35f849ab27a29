import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineStatus } from '@/api/line-statuses';
import type { Line } from '@/api/schemas';
import { useLineLabels } from '@/components/common/use-line-labels';
import { FavoriteLineButton } from '@/components/favorites/favorite-buttons';
import { LineBadge } from '@/ui/line-badge';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { StatusLabel, useStatusDetail } from './status-label';
import { useTrafficStrings } from './traffic.i18n';

interface LineStatusRowProps {
  line: Line;
  /** Undefined while the statuses are unknown. */
  lineStatus: LineStatus | undefined;
}

export function LineStatusRow({ line, lineStatus }: LineStatusRowProps): ReactElement {
  const t = useTrafficStrings();
  const formatDetail = useStatusDetail();
  const { formatLineName, formatTermini } = useLineLabels();
  const name = formatLineName(line);
  const termini = line.termini && formatTermini(line.termini);
  const detail = lineStatus && formatDetail(lineStatus);
  const statusName = lineStatus && t(`status.${lineStatus.status}`);
  return (
    <ListRow
      leading={
        <View style={styles.badge}>
          <LineBadge line={line} />
        </View>
      }
      title={name}
      subtitle={termini}
      details={
        lineStatus && (
          <View style={styles.details}>
            <StatusLabel level={lineStatus.status} />
            {detail !== '' && <Text color="textMuted">{detail}</Text>}
          </View>
        )
      }
      action={<FavoriteLineButton line={line} />}
      accessibilityLabel={[name, termini, statusName, detail].filter(Boolean).join(', ')}
      onPress={() => router.push(`/lines/${line.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 44, alignItems: 'center' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -2 },
});
