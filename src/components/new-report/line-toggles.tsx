import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLines, useLinesWithIds } from '@/api/lines';
import type { Line } from '@/api/schemas';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { QueryView } from '@/components/common/query-view';
import { useLineLabels } from '@/components/common/use-line-labels';
import { LineChoices } from '@/components/map/line-filter-section';
import { Chip, ChipRow } from '@/ui/chip';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useNewReportStrings } from './new-report.i18n';
import type { ReportTarget } from './use-report-target';

const MAX_BADGE_COUNT = 4;

interface LineToggleProps {
  line: Line;
  target: ReportTarget;
  /** Namesakes need their termini in the network's list, but not among one stop's lines. */
  hasTermini: boolean;
}

function LineToggle({ line, target, hasTermini }: LineToggleProps): ReactElement {
  const { formatLineName, formatTermini } = useLineLabels();
  const termini = hasTermini && line.termini ? formatTermini(line.termini) : undefined;
  const isSelected = target.lineIds.includes(line.id);
  return (
    <Touchable
      role="checkbox"
      aria-label={[formatLineName(line), termini].filter(Boolean).join(' ')}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        target.toggleLine(line.id);
      }}
      style={[styles.toggle, isSelected && styles.selected]}
    >
      <LineBadge line={line} />
      {termini !== undefined && (
        <Text variant="caption" numberOfLines={2} style={styles.termini}>
          {termini}
        </Text>
      )}
      {isSelected && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} color={colors.textOnLight} />
        </View>
      )}
    </Touchable>
  );
}

interface LineTogglesProps {
  target: ReportTarget;
  isWaitingForStops: boolean;
}

export function LineToggles({ target, isWaitingForStops }: LineTogglesProps): ReactElement {
  const t = useNewReportStrings();
  const linesQuery = useLines();
  const offeredLines = useLinesWithIds(target.offeredLineIds);
  const selectedLines = useLinesWithIds(target.lineIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const isNetworkShown = isExpanded || (target.stop === null && !isWaitingForStops);
  const renderLine = (line: Line): ReactElement => (
    <LineToggle key={line.id} line={line} target={target} hasTermini={isNetworkShown} />
  );

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionHeader
            title={t('lines')}
            hint={target.lineIds.length === 0 ? t('noLineHint') : undefined}
          />
        </View>
        {/* A search can take a selected line out of the list. */}
        {isNetworkShown && <LineBadgeList lines={selectedLines} maxCount={MAX_BADGE_COUNT} />}
      </View>
      {isNetworkShown ? (
        <QueryView query={linesQuery} isCompact>
          {(lines) => (
            <LineChoices
              lines={lines}
              firstLineIds={target.offeredLineIds}
              renderLine={renderLine}
            />
          )}
        </QueryView>
      ) : (
        <ChipRow isWrapping>
          {offeredLines.map(renderLine)}
          <Chip label={t('otherLine')} icon="plus" onPress={() => setIsExpanded(true)} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { minHeight: 22, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  toggle: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: 7,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.sunken,
  },
  selected: { borderColor: colors.text },
  termini: { flexShrink: 1 },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
