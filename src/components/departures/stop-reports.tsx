import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveReports } from '@/api/reports';
import type { Report, Stop } from '@/api/schemas';
import { QueryView } from '@/components/common/query-view';
import { ReportRow } from '@/components/map/report-row';
import { EmptyState } from '@/ui/empty-state';
import { SectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { useDepartureStrings } from './departures.i18n';

export function selectStopReports(reports: Report[], stop: Stop): Report[] {
  return reports.filter(
    ({ stopId, lineIds }) => stopId === stop.id || lineIds.some((id) => stop.lineIds.includes(id)),
  );
}

function ReportSections({ stop, reports }: { stop: Stop; reports: Report[] }): ReactElement {
  const t = useDepartureStrings();
  const sections = [
    { title: t('reportsHere'), items: reports.filter(({ stopId }) => stopId === stop.id) },
    { title: t('reportsOnLines'), items: reports.filter(({ stopId }) => stopId !== stop.id) },
  ];
  return (
    <FlashList
      data={sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : []))}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionHeader title={item} />
          </View>
        ) : (
          <ReportRow report={item} />
        )
      }
      ListEmptyComponent={
        <EmptyState mood="sleepy" title={t('noReportTitle')} message={t('noReportMessage')} />
      }
    />
  );
}

/** The active reports made at the stop, then the others on its lines. */
export function StopReports({ stop }: { stop: Stop }): ReactElement {
  const t = useDepartureStrings();
  return (
    <QueryView query={useLiveReports()} errorTitle={t('unavailable')}>
      {(reports) => <ReportSections stop={stop} reports={selectStopReports(reports, stop)} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
