import { useLinesWithIds } from '@/api/lines';
import type { Line, Report } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useFormatters } from '@/hooks/use-formatters';

import { useMapStrings } from './map.i18n';

export type ReportSubject = Pick<
  Report,
  'networkId' | 'type' | 'lineIds' | 'stopName' | 'createdAt'
>;

interface ReportSummary {
  typeName: string;
  lines: Line[];
  stopName: string;
  age: string;
  /** The same facts as one sentence, for screen readers. */
  label: string;
}

export function useReportSummary(report: ReportSubject, now: Date): ReportSummary {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const { formatAge } = useFormatters();
  const lines = useLinesWithIds(report.lineIds, report.networkId);
  const typeName = tCommon(`reportType.${report.type}`);
  const stopName = report.stopName ?? t('noStop');
  const age = formatAge(report.createdAt, now);
  const label = [typeName, ...lines.map(formatLineName), stopName, age].join(', ');
  return { typeName, lines, stopName, age, label };
}
