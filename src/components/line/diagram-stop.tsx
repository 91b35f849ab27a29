import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinesWithIds } from '@/api/lines';
import type { Report, Schemas } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { useLineLabels } from '@/components/common/use-line-labels';
import { Icon } from '@/ui/icon';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { REPORT_TYPE_STYLES, REPORT_TYPES } from '@/ui/report-types';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TRANSIT_MODE_ICONS } from '@/ui/transit-modes';

import { isTerminus } from './diagram-layout';
import type { DiagramRow } from './diagram-layout';
import { DiagramTracks } from './diagram-tracks';
import { useLineStrings } from './line.i18n';

const MAX_BADGE_COUNT = 10;
const MAX_BUS_BADGE_COUNT = 2;

interface DiagramStopProps {
  row: DiagramRow;
  stop: Schemas['LineStop'];
  color: string;
  /** The line's active reports at this stop. */
  reports: Report[];
}

export function DiagramStop({ row, stop, color, reports }: DiagramStopProps): ReactElement {
  const t = useLineStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const connections = useLinesWithIds(stop.connectionLineIds);
  const railConnections = connections.filter(({ mode }) => mode !== 'bus');
  const busCount = connections.length - railConnections.length;
  // Many bus badges would bury the stop names and the rail interchanges.
  const areBusesCounted = busCount > MAX_BUS_BADGE_COUNT;
  const listedConnections = areBusesCounted ? railConnections : connections;
  // Several regional lines share the name "TER".
  const drawnConnections = [
    ...new Map(listedConnections.map((line) => [formatLineName(line), line])).values(),
  ];
  const reportGroups = REPORT_TYPES.flatMap((type) => {
    const count = reports.filter((report) => report.type === type).length;
    const name = tCommon(`reportType.${type}`);
    return count === 0 ? [] : { type, label: t('reportGroup', { name, count }) };
  });
  const connectionNames = drawnConnections.map(formatLineName).join(', ');
  const labelParts = [
    stop.name,
    isTerminus(row) && t('terminus'),
    connectionNames && t('connections', { names: connectionNames }),
    areBusesCounted && t('busCount', { count: busCount }),
    ...reportGroups.map(({ label }) => label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      feedback="highlight"
      style={styles.row}
      onPress={() => {
        router.push(`/stops/${stop.id}`);
      }}
    >
      <DiagramTracks row={row} color={color} isInterchange={railConnections.length > 0} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant={isTerminus(row) ? 'headline' : 'bodyLarge'} style={styles.name}>
            {stop.name}
          </Text>
          <LineBadgeList lines={drawnConnections} maxCount={MAX_BADGE_COUNT} />
        </View>
        {reportGroups.map(({ type, label }) => (
          <View key={type} style={styles.report}>
            <ReportTypeIcon type={type} size={20} />
            <Text variant="label" style={[styles.name, { color: REPORT_TYPE_STYLES[type].color }]}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {areBusesCounted && (
        <View style={styles.buses}>
          <Icon name={TRANSIT_MODE_ICONS.bus} size={14} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" isTabular>
            {busCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  buses: {
    minWidth: 32,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    paddingTop: spacing.lg,
  },
  name: { flexShrink: 1 },
  report: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
