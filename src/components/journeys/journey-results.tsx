import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRideLegs, POSITION_ENDPOINT, useJourneys } from '@/api/journeys';
import type { Journey, JourneysQuery } from '@/api/journeys';
import { useLiveReports } from '@/api/reports';
import { QueryView } from '@/components/common/query-view';
import { DataStatusLine, StaleFeedBanner } from '@/components/departures/data-status';
import { useIsLocating } from '@/components/departures/use-is-locating';
import { useNow } from '@/hooks/use-now';
import { useNetworkId } from '@/stores/preferences-store';
import { toServerTime } from '@/stores/server-clock-store';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { radii, spacing } from '@/ui/tokens';

import { groupJourneys } from './group-journeys';
import { JourneyGroupCard } from './journey-group-card';
import { LastJourney } from './journey-history';
import { addRecentSearch, getRecentSearchKey, storeLastJourney } from './journey-history-store';
import { openEndpointPicker, updateSearch } from './journey-navigation';
import { toJourneyRequest } from './journey-search';
import type { CompleteSearch } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { countDaysBetween } from './paris-clock';

const SKELETON_CARD_HEIGHT = 116;
/** A shorter wait across midnight is an ordinary next departure. */
const MIN_OVERNIGHT_WAIT_MS = 90 * 60_000;

interface ResultsProps {
  search: CompleteSearch;
  onEditTime: () => void;
}

function OptionsSkeleton(): ReactElement {
  const t = useJourneyStrings();
  return (
    <SkeletonGroup label={t('searching')} style={styles.list}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={SKELETON_CARD_HEIGHT} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

function NoRoute({ search, onEditTime }: ResultsProps): ReactElement {
  const t = useJourneyStrings();
  const hasExclusions = search.excludedLineIds.length > 0;
  const includeAllLines = (): void => updateSearch({ ...search, excludedLineIds: [] });
  return (
    <EmptyState
      title={t('noRoute.title')}
      message={t(hasExclusions ? 'noRoute.excludedMessage' : 'noRoute.message')}
      mood="sad"
      action={
        hasExclusions
          ? { label: t('noRoute.excludedAction'), onPress: includeAllLines }
          : { label: t('noRoute.action'), onPress: onEditTime }
      }
    />
  );
}

/** Explains a best option that is not the ride that the rider expects. */
function BestOptionNotice({ best, start }: { best: Journey; start: Date }): ReactElement | null {
  const t = useJourneyStrings();
  if (listRideLegs(best).length === 0) {
    return <Banner icon="walk" message={t('walkOnly')} />;
  }
  const isLongWait = Date.parse(best.departureAt) - start.getTime() >= MIN_OVERNIGHT_WAIT_MS;
  return isLongWait && countDaysBetween(start, best.departureAt) > 0 ? (
    <Banner tone="info" icon="weather-night" message={t('nextDay')} />
  ) : null;
}

function useRecordSearch(search: CompleteSearch, isFound: boolean): void {
  const networkId = useNetworkId();
  const searchKey = getRecentSearchKey(search);
  const recordSearch = useEffectEvent(() => addRecentSearch(networkId, search));
  useEffect(() => {
    if (isFound) {
      recordSearch();
    }
  }, [searchKey, isFound]);
}

/** The server adds the way round an incident, so one on the best option is worth a new search. */
function useRefetchOnIncident(query: JourneysQuery): void {
  const best = query.data?.items.at(0);
  const lineIds = best ? listRideLegs(best).map((leg) => leg.lineId) : [];
  const newestIncident = useLiveReports().data?.find(
    (report) => report.type === 'incident' && report.lineIds.some((id) => lineIds.includes(id)),
  );
  const refetchIfOlder = useEffectEvent((createdAt: string) => {
    if (toServerTime(query.dataUpdatedAt).getTime() < Date.parse(createdAt)) {
      void query.refetch();
    }
  });
  const createdAt = newestIncident?.createdAt;
  useEffect(() => {
    if (createdAt !== undefined) {
      refetchIfOlder(createdAt);
    }
  }, [createdAt]);
}

export function JourneyResults({ search, onEditTime }: ResultsProps): ReactElement {
  const t = useJourneyStrings();
  const now = useNow();
  const networkId = useNetworkId();
  const isLocating = useIsLocating();
  const query = useJourneys(toJourneyRequest(search), { isVisible: useIsFocused() });
  useRecordSearch(search, Boolean(query.data?.items.length));
  useRefetchOnIncident(query);

  function openJourney(journey: Journey): void {
    storeLastJourney(networkId, { search, journey, fetchedAtMs: query.dataUpdatedAt });
    router.push('/journeys/detail');
  }

  if (!query.isEnabled && !query.data && !isLocating) {
    const role = search.origin.value === POSITION_ENDPOINT ? 'origin' : 'destination';
    return (
      <EmptyState
        title={t(`${role}.empty`)}
        message={t('noPosition.message')}
        action={{ label: t('noPosition.action'), onPress: () => openEndpointPicker(search, role) }}
      />
    );
  }
  const start = search.time ? new Date(search.time.instant) : toServerTime(query.dataUpdatedAt);
  return (
    <>
      <View style={styles.list}>
        <QueryView query={query} skeleton={<OptionsSkeleton />} isCompact>
          {({ items, ...status }) => {
            const [best] = items;
            return best === undefined ? (
              <NoRoute search={search} onEditTime={onEditTime} />
            ) : (
              <>
                <StaleFeedBanner status={status} now={now} />
                <BestOptionNotice best={best} start={start} />
                {groupJourneys(items).map((group) => (
                  <JourneyGroupCard key={group.best.id} group={group} onOpen={openJourney} />
                ))}
                <DataStatusLine status={status} query={query} now={now} />
              </>
            );
          }}
        </QueryView>
      </View>
      {query.isLoadingError && <LastJourney />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
