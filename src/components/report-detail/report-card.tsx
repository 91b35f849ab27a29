import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportDetail } from '@/api/report-detail';
import type { Report } from '@/api/schemas';
import { useFormatters } from '@/hooks/use-formatters';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { ProgressBar } from '@/ui/progress-bar';
import { REPORT_TYPE_STYLES } from '@/ui/report-types';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

import { useReportDetailStrings } from './report-detail.i18n';
import { ReportLinks, ReportMapPreview } from './report-location';
import { useAuthorIdentity } from './use-author-identity';

function AuthorLine({ author, isOwn }: ReportDetail): ReactElement {
  const t = useReportDetailStrings();
  const { name, mascotId } = useAuthorIdentity(author);
  return (
    <View style={styles.row}>
      <MascotAvatar id={mascotId} size={28} />
      <Text color="textSecondary" style={styles.fill}>
        {name}
      </Text>
      {isOwn && <Tag label={t('ownReport')} tone="info" />}
    </View>
  );
}

interface LifetimeProps {
  report: Report | ReportDetail;
  now: Date;
}

function Lifetime({ report, now }: LifetimeProps): ReactElement {
  const t = useReportDetailStrings();
  const { formatDuration } = useFormatters();
  const expiresAtMs = Date.parse(report.expiresAt);
  const lifetimeMs = expiresAtMs - Date.parse(report.createdAt);
  const remainingMs = Math.min(expiresAtMs - now.getTime(), lifetimeMs);
  const duration = formatDuration(Math.ceil(remainingMs / millisecondsInMinute));
  return (
    <View style={styles.lifetime}>
      <Text variant="label" isTabular>
        {t('timeLeft', { duration })}
      </Text>
      <ProgressBar
        ratio={remainingMs / lifetimeMs}
        height={6}
        color={report.isResolved ? colors.textMuted : REPORT_TYPE_STYLES[report.type].color}
      />
    </View>
  );
}

interface ReportCardProps extends LifetimeProps {
  isActive: boolean;
  /** The actions. */
  children: ReactNode;
}

export function ReportCard({ report, isActive, now, children }: ReportCardProps): ReactElement {
  const t = useReportDetailStrings();
  const { lat, lng, note, thankCount } = report;
  const detail = 'author' in report ? report : undefined;
  const riderCount = detail?.confirmingRiderCount ?? 0;
  return (
    <View style={styles.card}>
      {lat !== null && lng !== null && <ReportMapPreview report={report} lat={lat} lng={lng} />}
      <View style={styles.body}>
        <ReportLinks report={report} now={now} />
        {note !== null && (
          <Text variant="bodyLarge" selectable>
            {note}
          </Text>
        )}
        {detail && <AuthorLine {...detail} />}
        {thankCount + riderCount > 0 && (
          <View style={styles.row}>
            {thankCount > 0 && (
              <Tag icon="heart" tone="danger" label={t('thankCount', { count: thankCount })} />
            )}
            {riderCount > 0 && (
              <Tag icon="account-multiple" label={t('confirmingRiders', { count: riderCount })} />
            )}
          </View>
        )}
        {isActive && <Lifetime report={report} now={now} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surface },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fill: { flexGrow: 1, flexBasis: 120 },
  lifetime: { gap: 6 },
});
