import type { ReactElement } from 'react';

import type { Report } from '@/api/schemas';
import { Banner } from '@/ui/banner';

import { useReportDetailStrings } from './report-detail.i18n';

export function ReportStatusBanner({
  status,
  isResolved,
}: Pick<Report, 'status' | 'isResolved'>): ReactElement | null {
  const t = useReportDetailStrings();
  if (status === 'hidden') {
    return (
      <Banner tone="warning" icon="eye-off" title={t('hiddenTitle')} message={t('hiddenMessage')} />
    );
  }
  if (status === 'expired') {
    return <Banner icon="history" title={t('expiredTitle')} message={t('expiredMessage')} />;
  }
  return isResolved ? (
    <Banner tone="success" title={t('resolvedTitle')} message={t('resolvedMessage')} />
  ) : null;
}
