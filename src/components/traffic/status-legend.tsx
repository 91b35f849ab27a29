import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLineStatuses } from '@/api/line-statuses';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radii, shadows, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useStatusLayer } from './status-layer-store';
import { STATUS_STYLES } from './status-styles';
import { useTrafficStrings } from './traffic.i18n';

const LEGEND_LEVELS = ['severe', 'disrupted'] as const;
const BASE_STROKE_WIDTH = 3;

function LegendEntry({ level }: { level: (typeof LEGEND_LEVELS)[number] }): ReactElement {
  const t = useTrafficStrings();
  const { strokeColor, strokeRatio } = STATUS_STYLES[level];
  const stroke = { backgroundColor: strokeColor, height: BASE_STROKE_WIDTH * strokeRatio };
  return (
    <View style={styles.entry}>
      <View style={[styles.stroke, stroke]} />
      <Text variant="captionStrong">{t(`status.${level}`)}</Text>
    </View>
  );
}

/** The map's link to the traffic board. It is also the legend while the status layer shows. */
export function StatusLegend(): ReactElement {
  const t = useTrafficStrings();
  const { isVisible } = useStatusLayer();
  const statuses = useLineStatuses().data ?? [];
  const countLabels = LEGEND_LEVELS.flatMap((level) => {
    const count = statuses.filter(({ status }) => status === level).length;
    return count === 0 ? [] : t(`${level}Count`, { count });
  });
  return (
    <Touchable
      aria-label={[t('title'), ...countLabels].join(', ')}
      onPress={() => router.push('/traffic')}
      style={styles.target}
    >
      <View style={styles.legend}>
        {isVisible ? (
          LEGEND_LEVELS.map((level) => <LegendEntry key={level} level={level} />)
        ) : (
          <Text variant="captionStrong">{t('title')}</Text>
        )}
        <Icon name="chevron-right" size={16} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stroke: { width: 12, borderRadius: radii.full },
});
