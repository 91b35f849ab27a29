import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dropLaterDeparturePages } from '@/api/departures';
import type { Departure, DeparturesQuery } from '@/api/departures';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useNetworkId } from '@/stores/preferences-store';
import { Divider } from '@/ui/divider';
import { SkeletonList } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { DepartureRow } from './departure-row';
import { countLeadingMissedDepartures } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { MissedDeparturesToggle } from './missed-departures-toggle';
import { useHeldOrder } from './use-held-order';
import { useLineDisruptions } from './use-line-disruptions';

// At the top, the list stays at the top. Further down, it follows the rows on screen.
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: 40 };

interface DepartureListProps {
  query: DeparturesQuery;
  departures: Departure[];
  now: Date;
  /** Absent for the list around the rider, whose rows name their stop. */
  stopId?: string;
}

function ListFooter({ query }: { query: DeparturesQuery }): ReactElement | null {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  if (query.isError) {
    return null;
  }
  if (query.hasNextPage || query.isPending) {
    return <SkeletonList label={tCommon('loading')} rowCount={2} />;
  }
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.footer}>
      {t('listEnd')}
    </Text>
  );
}

export function DepartureList({
  query,
  departures,
  now,
  stopId,
}: DepartureListProps): ReactElement {
  const networkId = useNetworkId();
  const getLineDisruptions = useLineDisruptions();
  const [areMissedShown, setAreMissedShown] = useState(false);
  const missedCount = countLeadingMissedDepartures(departures, now);
  const { rows, holdOrder, releaseOrder } = useHeldOrder(
    areMissedShown ? departures : departures.slice(missedCount),
  );
  const [isPulled, setIsPulled] = useState(false);

  function refreshOnPull(): void {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && query.isEnabled && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <>
      {missedCount > 0 && (
        <MissedDeparturesToggle
          count={missedCount}
          isExpanded={areMissedShown}
          onPress={() => setAreMissedShown(!areMissedShown)}
        />
      )}
      <FlashList
        key={String(areMissedShown)}
        data={rows}
        keyExtractor={({ departureKey }) => departureKey}
        renderItem={({ item }) => (
          <DepartureRow
            departure={item}
            now={now}
            hasStopName={stopId === undefined}
            disruptions={getLineDisruptions(item.lineId)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={<ListFooter query={query} />}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        refreshing={isPulled}
        onRefresh={query.isEnabled ? refreshOnPull : undefined}
        onStartReached={() => dropLaterDeparturePages(networkId, stopId)}
        onEndReached={fetchNextPage}
        onTouchStart={holdOrder}
        onTouchEnd={releaseOrder}
        onTouchCancel={releaseOrder}
        onScrollBeginDrag={holdOrder}
        onScrollEndDrag={releaseOrder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.xl },
});
