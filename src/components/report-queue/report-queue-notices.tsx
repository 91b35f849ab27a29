import type { ReactElement } from 'react';

import { useErrorStrings } from '@/api/errors.i18n';
import { useCommonStrings } from '@/components/common/common.i18n';
import { Banner } from '@/ui/banner';

import { dismissDroppedReport, useOwnReportQueue } from './report-queue-store';
import { useReportQueueStrings } from './report-queue.i18n';

/** The pending count, and the oldest dropped report until the rider dismisses it. */
export function ReportQueueNotices(): ReactElement {
  const t = useReportQueueStrings();
  const tCommon = useCommonStrings();
  const tError = useErrorStrings();
  const { queued, dropped } = useOwnReportQueue();
  const notice = dropped.at(0);
  return (
    <>
      {queued.length > 0 && (
        <Banner
          tone="info"
          icon="timer-sand"
          message={t('pending', { count: queued.length })}
          isFloating
        />
      )}
      {notice && (
        <Banner
          tone="danger"
          title={t('droppedTitle', { type: tCommon(`reportType.${notice.type}`) })}
          message={notice.errorCode === null ? t('droppedMessage') : tError(notice.errorCode)}
          dismiss={{ label: t('dismiss'), onPress: () => dismissDroppedReport(notice.id) }}
          isFloating
        />
      )}
    </>
  );
}
