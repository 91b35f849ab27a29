import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveReports } from '@/api/reports';
import type { Report } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { useNow } from '@/hooks/use-now';
import { Card } from '@/ui/card';
import { LineBadge } from '@/ui/line-badge';
import { LiveDot } from '@/ui/live-dot';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { useMapStrings } from './map.i18n';
import { useReportSummary } from './use-report-summary';

interface SummaryCardProps {
  title: string;
  detail: string;
  /** The detail as a screen reader says it. */
  detailLabel?: string;
  detailLeading?: ReactNode;
}

function SummaryCard({
  title,
  detail,
  detailLabel,
  detailLeading,
}: SummaryCardProps): ReactElement {
  const t = useMapStrings();
  const { isSuccess: isLive } = useLiveReports();
  return (
    <Card
      variant="floating"
      accessibilityLabel={[title, detailLabel ?? detail, t('openList')].join('. ')}
      onPress={() => router.push('/reports')}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="headline" numberOfLines={2} isTabular style={styles.text}>
          {title}
        </Text>
        {isLive && <LiveDot isPulsing={false} />}
      </View>
      <View style={styles.row}>
        {detailLeading}
        <Text color="textSecondary" numberOfLines={1} style={styles.text}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

function LatestReportCard({ report, count }: { report: Report; count: number }): ReactElement {
  const t = useMapStrings();
  const { lines, stopName, label } = useReportSummary(report, useNow());
  const [firstLine] = lines;
  return (
    <SummaryCard
      title={t('reportCount', { count })}
      detail={stopName}
      detailLabel={label}
      detailLeading={
        <>
          <ReportTypeIcon type={report.type} size={22} />
          {firstLine && <LineBadge line={firstLine} size="small" />}
        </>
      }
    />
  );
}

/** The live count and the latest report. It opens the list. */
export function LiveCard(): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const { data, errorUpdateCount } = useLiveReports();
  const { reports, hiddenCount } = useFilteredReports();
  const [latestReport] = reports;

  if (latestReport !== undefined) {
    return <LatestReportCard report={latestReport} count={reports.length} />;
  }
  if (hiddenCount > 0) {
    return <SummaryCard title={t('noMatch')} detail={t('hiddenCount', { count: hiddenCount })} />;
  }
  if (data !== undefined) {
    return <SummaryCard title={t('noReport')} detail={t('noReportHint')} />;
  }
  // Each poll clears the error of a query with no data; the count keeps the card from flickering.
  if (errorUpdateCount > 0) {
    return <SummaryCard title={t('unavailable')} detail={t('unavailableHint')} />;
  }
  return (
    <Card variant="floating" style={styles.card}>
      <SkeletonGroup label={tCommon('loading')} style={styles.skeleton}>
        <Skeleton height={16} width="75%" />
        <Skeleton height={14} width="55%" />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    maxWidth: 320,
    minHeight: 68,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  skeleton: { gap: spacing.sm },
});
