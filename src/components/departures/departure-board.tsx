import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasDepartureFilters, NO_DEPARTURE_FILTERS } from '@/api/departures';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryError, StaleDataBanner } from '@/components/common/query-view';
import { useNow } from '@/hooks/use-now';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { SkeletonList } from '@/ui/skeleton';
import { colors, MIN_TARGET_SIZE, spacing } from '@/ui/tokens';

import { DataStatusLine, StaleFeedBanner } from './data-status';
import { DepartureFilterChips } from './departure-filter-chips';
import { DepartureList } from './departure-list';
import { COUNTDOWN_INTERVAL_MS } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { NoDepartures } from './no-departures';
import { useBoardDepartures } from './use-board-departures';
import { useDepartureFilters } from './use-departure-filters';

const SKELETON_ROW_COUNT = 8;

/** The departures of a stop, or of the rider's surroundings, with their filters and status. */
export function DepartureBoard({ stopId }: { stopId?: string }): ReactElement {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isNearby = stopId === undefined;
  const [filters, setFilters] = useDepartureFilters(isNearby);
  const { query, shownQuery, departures, firstDeparture, refetch } = useBoardDepartures(
    stopId,
    filters,
    now,
  );
  const page = query.data?.pages[0];
  const shownPage = shownQuery.data?.pages[0];
  const hasRows = departures.length > 0;

  function renderPlaceholder(): ReactElement {
    if (query.isError) {
      return <QueryError query={query} title={t('unavailable')} />;
    }
    // Only a current answer can say that nothing runs: an old one has just run out of rows.
    if (!page || page.items.length > 0 || (query.isFetching && !query.isFetchedAfterMount)) {
      return <SkeletonList label={tCommon('loading')} rowCount={SKELETON_ROW_COUNT} />;
    }
    return (
      <NoDepartures
        hasStopInRange={!isNearby || page.stopCount > 0}
        firstDeparture={firstDeparture}
        now={now}
        onClearFilters={
          hasDepartureFilters(filters) ? () => setFilters(NO_DEPARTURE_FILTERS) : undefined
        }
      />
    );
  }

  return (
    <>
      {shownPage && shownPage.stopCount > 0 && (
        <View>
          <DepartureFilterChips
            availableModes={shownPage.modes}
            hasCatchableChip={isNearby}
            filters={filters}
            onChange={setFilters}
          />
          <View style={styles.status}>
            <DataStatusLine status={shownPage} query={shownQuery} now={now} />
            <IconButton
              icon="refresh"
              label={t('refresh')}
              color={colors.textMuted}
              onPress={refetch}
            />
          </View>
          {hasRows && (query.isError || shownPage.isStale) && (
            <View style={styles.banner}>
              {query.isError ? (
                <StaleDataBanner
                  query={{ ...shownQuery, error: query.error, refetch: query.refetch }}
                />
              ) : (
                <StaleFeedBanner status={shownPage} now={now} />
              )}
            </View>
          )}
          <Divider />
        </View>
      )}
      {hasRows ? (
        <DepartureList
          key={JSON.stringify(filters)}
          query={query}
          departures={departures}
          now={now}
          stopId={stopId}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
  },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
});
