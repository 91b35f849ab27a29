import { useState } from 'react';
import type { ReactElement } from 'react';

import { useLiveReports } from '@/api/reports';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { HiddenReportsBanner } from '@/components/map/hidden-reports-banner';
import { ReportRow } from '@/components/map/report-row';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { useLineStrings } from './line.i18n';

const COLLAPSED_REPORT_COUNT = 4;

export function ReportsSection({ lineId }: { lineId: string }): ReactElement {
  const t = useLineStrings();
  const tCommon = useCommonStrings();
  const query = useLiveReports();
  const { reports, hiddenCount } = useFilteredReports(lineId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <Section title={t('reports')} hint={reports.length > 0 ? String(reports.length) : undefined}>
      <QueryView
        query={query}
        skeleton={<SkeletonList label={tCommon('loading')} rowCount={1} />}
        isCompact
      >
        {() => (
          <>
            <HiddenReportsBanner count={hiddenCount} />
            {reports.length + hiddenCount === 0 && <Text color="textMuted">{t('noReport')}</Text>}
            {reports.length > 0 && (
              <ListGroup>
                {shownReports.map((report) => (
                  <ReportRow key={report.id} report={report} />
                ))}
                {shownReports.length < reports.length && (
                  <ListRow
                    icon="chevron-down"
                    title={t('showAllReports', { count: reports.length })}
                    hasChevron={false}
                    onPress={() => setIsExpanded(true)}
                  />
                )}
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
