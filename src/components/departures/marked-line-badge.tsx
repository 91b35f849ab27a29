import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { Icon } from '@/ui/icon';
import { LineBadge } from '@/ui/line-badge';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { colors, radii } from '@/ui/tokens';

import type { LineDisruptions } from './use-line-disruptions';

const MARK_SIZE = 18;

interface MarkedLineBadgeProps {
  line: Departure['line'];
  disruptions?: LineDisruptions;
}

function renderMark({ blockingMessage, reports }: LineDisruptions): ReactElement | undefined {
  if (blockingMessage) {
    return <Icon name="close-octagon" size={MARK_SIZE} color={colors.danger} />;
  }
  const report = reports.find(({ type }) => type !== 'lost_item') ?? reports.at(0);
  return report && <ReportTypeIcon type={report.type} size={MARK_SIZE} />;
}

/** A line's badge, with a corner mark for a blocking message or for its newest report. */
export function MarkedLineBadge({ line, disruptions }: MarkedLineBadgeProps): ReactElement {
  const mark = disruptions && renderMark(disruptions);
  return (
    <View>
      <LineBadge line={line} />
      {mark && <View style={styles.mark}>{mark}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -10,
    bottom: -11,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
