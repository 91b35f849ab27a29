import type { ReactElement } from 'react';

import { createStatusLookup, useLineStatuses } from '@/api/line-statuses';
import { useDataAge } from '@/hooks/use-data-age';
import { Banner } from '@/ui/banner';

import { useStatusDetail } from './status-label';
import { STATUS_STYLES } from './status-styles';
import { useTrafficStrings } from './traffic.i18n';

/** The status at the top of the Line screen. The sections below it show loading and errors. */
export function LineStatusBanner({ lineId }: { lineId: string }): ReactElement | null {
  const t = useTrafficStrings();
  const formatDetail = useStatusDetail();
  const query = useLineStatuses();
  const age = useDataAge(query);
  if (query.data === undefined) {
    return null;
  }
  const lineStatus = createStatusLookup(query.data)(lineId);
  const { tone, icon } = STATUS_STYLES[lineStatus.status];
  const lines = [formatDetail(lineStatus) || t('noReportsCaveat'), age && t('updated', { age })];
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`status.${lineStatus.status}`)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
