import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentNetwork } from '@/api/networks';
import { useLiveReports } from '@/api/reports';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryError, StaleDataBanner } from '@/components/common/query-view';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { clearFilters } from '@/stores/filter-store';
import { useNetworkId } from '@/stores/preferences-store';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { SkeletonList } from '@/ui/skeleton';
import { spacing } from '@/ui/tokens';

import { FilterBar } from './filter-bar';
import { FilterButton } from './filter-chips';
import { HiddenReportsBanner } from './hidden-reports-banner';
import { useMapStrings } from './map.i18n';
import { ReportRow } from './report-row';

// The default keeps the scroll position, which would hide a new report above the first row.
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: 40 };

function ListPlaceholder({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const networkId = useNetworkId();
  const query = useLiveReports();

  if (query.data === undefined) {
    return query.errorUpdateCount > 0 ? (
      <QueryError query={query} title={t('unavailable')} />
    ) : (
      <SkeletonList label={tCommon('loading')} />
    );
  }
  if (hiddenCount > 0) {
    return (
      <EmptyState
        mascotId="cat"
        title={t('noMatchTitle')}
        message={t('hiddenCount', { count: hiddenCount })}
        action={{ label: t('showAll'), onPress: () => clearFilters(networkId) }}
      />
    );
  }
  return <EmptyState mood="sleepy" title={t('noReport')} message={t('noReportMessage')} />;
}

export function ReportListScreen(): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const network = useCurrentNetwork();
  const query = useLiveReports();
  const { reports, hiddenCount } = useFilteredReports();
  const isEmpty = reports.length === 0;

  return (
    <Page
      title={isEmpty ? t('listTitle') : t('reportCount', { count: reports.length })}
      subtitle={network?.name}
      backLabel={tCommon('back')}
      action={<FilterButton />}
      isScrollable={false}
      isPadded={false}
    >
      <View style={styles.filterBar}>
        <FilterBar />
      </View>
      <View style={styles.banners}>
        <StaleDataBanner query={query} />
        {!isEmpty && <HiddenReportsBanner count={hiddenCount} />}
      </View>
      {isEmpty ? (
        <ListPlaceholder hiddenCount={hiddenCount} />
      ) : (
        <FlashList
          data={reports}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReportRow report={item} />}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingVertical: spacing.sm },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
