import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { withAlpha } from '@/ui/color';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { REPORT_TYPE_STYLES, REPORT_TYPES } from '@/ui/report-types';
import type { ReportType } from '@/ui/report-types';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useNewReportStrings } from './new-report.i18n';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;
// On a shorter screen, smaller tiles leave the stop and its lines in view.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface TypeGridProps {
  selectedType: ReportType | null;
  onSelect: (type: ReportType) => void;
  onSend: (type: ReportType) => void;
}

function TypeTile({
  type,
  selectedType,
  onSelect,
  onSend,
}: TypeGridProps & { type: ReportType }): ReactElement {
  const t = useNewReportStrings();
  const label = useCommonStrings()(`reportType.${type}`);
  const { fontScale, height } = useWindowDimensions();
  const isCompact = height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const { color } = REPORT_TYPE_STYLES[type];
  const isSelected = type === selectedType;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={t(`typeHint.${type}`)}
      accessibilityActions={[{ name: 'longpress', label: t('sendNow') }]}
      onAccessibilityAction={() => onSend(type)}
      onPress={() => {
        playSelectionHaptic();
        onSelect(type);
      }}
      onLongPress={() => {
        playSelectionHaptic();
        onSend(type);
      }}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideTile,
        isSelected && { borderColor: color, backgroundColor: withAlpha(color, 0.16) },
      ]}
    >
      <View style={selectedType !== null && !isSelected && styles.dimmed}>
        <ReportTypeIcon type={type} size={isCompact ? 30 : 46} />
      </View>
      <Text variant="label" align="center">
        {label}
      </Text>
      {isSelected && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={18} color={color} />
        </View>
      )}
    </Touchable>
  );
}

export function TypeGrid(props: TypeGridProps): ReactElement {
  const t = useNewReportStrings();
  return (
    <View role="radiogroup" aria-label={t('type')} style={styles.grid}>
      {REPORT_TYPES.map((type) => (
        <TypeTile key={type} type={type} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.sunken,
  },
  compactTile: { gap: spacing.xxs, paddingVertical: 6 },
  wideTile: { flexBasis: '45%' },
  dimmed: { opacity: 0.45 },
  tick: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
