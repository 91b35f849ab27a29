import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineStatus, StatusLevel } from '@/api/line-statuses';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing, toneColors } from '@/ui/tokens';

import { STATUS_STYLES } from './status-styles';
import { useTrafficStrings } from './traffic.i18n';

/** "3 signalements · Info officielle"; empty for a line with no report. */
export function useStatusDetail(): (status: LineStatus) => string {
  const t = useTrafficStrings();
  return ({ activeReportCount, hasOfficialMessage }) =>
    [
      activeReportCount > 0 && t('reportCount', { count: activeReportCount }),
      hasOfficialMessage && t('officialMessage'),
    ]
      .filter(Boolean)
      .join(' · ');
}

interface StatusLabelProps {
  level: StatusLevel;
  isIconOnly?: boolean;
}

export function StatusLabel({ level, isIconOnly = false }: StatusLabelProps): ReactElement {
  const t = useTrafficStrings();
  const { tone, icon } = STATUS_STYLES[level];
  const color = toneColors[tone].foreground;
  const isDisrupted = level !== 'no_reports';
  return (
    <View style={styles.label}>
      {isDisrupted && <Icon name={icon} size={16} color={color} />}
      {!isIconOnly && (
        <Text variant={isDisrupted ? 'label' : 'body'} style={[styles.text, { color }]}>
          {t(`status.${level}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
