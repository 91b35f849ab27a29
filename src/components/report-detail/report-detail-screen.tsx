import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { ApiError } from '@/api/api-error';
import type { Comment } from '@/api/comments';
import { invalidateReport, useReportDetail } from '@/api/report-detail';
import type { ReportDetail } from '@/api/report-detail';
import { useLiveReports } from '@/api/reports';
import type { Report } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView, StaleDataBanner } from '@/components/common/query-view';
import { useMarkThreadRead } from '@/components/inbox/use-mark-thread-read';
import { useFormatters } from '@/hooks/use-formatters';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useNow } from '@/hooks/use-now';
import { formatTimeOfDay } from '@/lib/paris-time';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { ReportTypeIcon } from '@/ui/report-type-icon';

import { CommentBox } from './comment-box';
import { updateCommentDraft } from './comment-draft-store';
import { CommentThread } from './comment-thread';
import { ReportActions } from './report-actions';
import { ReportCard } from './report-card';
import { useReportDetailStrings } from './report-detail.i18n';
import { ReportMenu } from './report-menu';
import { ReportStatusBanner } from './report-status-banner';

const UNAVAILABLE_CODES = ['REPORT_DELETED', 'REPORT_HIDDEN', 'NOT_FOUND'] as const;

/** Refetches the report and its thread whenever the stream changes its entry. */
function useStreamInvalidation(reportId: string, liveReport: Report | undefined): void {
  const signature = JSON.stringify(liveReport);
  const previousSignature = useRef(signature);
  useEffect(() => {
    if (previousSignature.current !== signature) {
      previousSignature.current = signature;
      void invalidateReport(reportId);
    }
  }, [reportId, signature]);
}

interface ReportPageProps {
  /** The list's entry stands in until the detail has loaded. */
  report: Report | ReportDetail;
  banner: ReactElement;
}

function ReportPage({ report, banner }: ReportPageProps): ReactElement {
  const tCommon = useCommonStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const { permission, requestPermission } = useNotificationPermission();
  const scrollRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const detail = 'author' in report ? report : undefined;
  const hasExpired = report.status === 'active' && now.getTime() >= Date.parse(report.expiresAt);
  const status = hasExpired ? 'expired' : report.status;

  function startReply(parent: Comment): void {
    updateCommentDraft(report.id, { parent });
    inputRef.current?.focus();
  }

  function handleCommentSent({ parentId }: Comment): void {
    // The rider can now get a reply, which is the reason to ask.
    if (permission === 'undetermined') {
      void requestPermission();
    }
    if (parentId === null) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }

  return (
    <Page
      title={tCommon(`reportType.${report.type}`)}
      subtitle={`${formatAge(report.createdAt, now)} · ${formatTimeOfDay(report.createdAt)}`}
      titleLeading={<ReportTypeIcon type={report.type} size={38} />}
      backLabel={tCommon('back')}
      action={detail && <ReportMenu report={detail} />}
      banner={banner}
      scrollRef={scrollRef}
      footer={
        status !== 'hidden' && (
          <CommentBox reportId={report.id} inputRef={inputRef} onSent={handleCommentSent} />
        )
      }
    >
      <ReportStatusBanner status={status} isResolved={report.isResolved} />
      <ReportCard report={report} isActive={status === 'active'} now={now}>
        {detail && status === 'active' && <ReportActions report={detail} />}
      </ReportCard>
      <CommentThread reportId={report.id} onReply={status === 'hidden' ? undefined : startReply} />
    </Page>
  );
}

export function ReportDetailScreen(): ReactElement {
  const t = useReportDetailStrings();
  const tCommon = useCommonStrings();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const detailQuery = useReportDetail(reportId);
  const liveQuery = useLiveReports();
  const liveReport = liveQuery.data?.find(({ id }) => id === reportId);
  useStreamInvalidation(reportId, liveReport);
  useMarkThreadRead(reportId);

  const { error, isFetching, refetch } = detailQuery;
  const unavailableCode = UNAVAILABLE_CODES.find(
    (code) => error instanceof ApiError && error.code === code,
  );
  const report = detailQuery.data ?? liveReport;
  if (report !== undefined && unavailableCode === undefined) {
    const { dataUpdatedAt } = detailQuery.data ? detailQuery : liveQuery;
    const query = { data: report, dataUpdatedAt, error, isFetching, refetch };
    return <ReportPage report={report} banner={<StaleDataBanner query={query} />} />;
  }

  return (
    <Page title={t('title')} backLabel={tCommon('back')}>
      {unavailableCode === undefined ? (
        <QueryView query={detailQuery}>{() => null}</QueryView>
      ) : (
        <EmptyState
          mood="sad"
          title={t(`unavailableTitle.${unavailableCode}`)}
          message={t(`unavailableMessage.${unavailableCode}`)}
          action={{ label: t('backToMap'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Page>
  );
}
