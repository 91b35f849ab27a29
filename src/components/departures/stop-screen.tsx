import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { useLiveReports } from '@/api/reports';
import type { Stop } from '@/api/schemas';
import { useStop } from '@/api/stops';
import { useCommonStrings } from '@/components/common/common.i18n';
import { OtherNetworkBanner } from '@/components/common/other-network-banner';
import { QueryView } from '@/components/common/query-view';
import { FavoriteStopButton } from '@/components/favorites/favorite-buttons';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useNetworkId } from '@/stores/preferences-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { SegmentedControl } from '@/ui/segmented-control';
import { spacing } from '@/ui/tokens';

import { DepartureBoard } from './departure-board';
import { useDepartureStrings } from './departures.i18n';
import { StopLines } from './stop-lines';
import { selectStopReports, StopReports } from './stop-reports';

function StopActions({ stop: { id, name } }: { stop: Stop }): ReactElement {
  const t = useDepartureStrings();
  const requireSignIn = useRequireSignIn();
  return (
    <View style={styles.actions}>
      <Button
        label={t('goThere')}
        icon="directions"
        variant="secondary"
        onPress={() => router.push({ pathname: '/journeys', params: { to: id, toName: name } })}
        style={styles.action}
      />
      <Button
        label={t('report')}
        icon="plus"
        onPress={() => requireSignIn(() => router.push(`/sheets/new-report?stopId=${id}`))}
        style={styles.action}
      />
    </View>
  );
}

function StopContent({ stop }: { stop: Stop }): ReactElement {
  const t = useDepartureStrings();
  const [tab, setTab] = useState<'departures' | 'reports'>('departures');
  const reportCount = selectStopReports(useLiveReports().data ?? [], stop).length;
  const reportsLabel = reportCount > 0 ? `${t('reportsTab')} · ${reportCount}` : t('reportsTab');
  return (
    <>
      <StopLines lineIds={stop.lineIds} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('stopSections')}
          options={[
            { value: 'departures', label: t('departuresTab') },
            { value: 'reports', label: reportsLabel },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'departures' ? <DepartureBoard stopId={stop.id} /> : <StopReports stop={stop} />}
    </>
  );
}

export function StopScreen(): ReactElement {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  const query = useStop(stopId);
  const stop = query.data;
  const networkId = useNetworkId();
  const isOnCurrentNetwork = stop?.networkId === networkId;

  function renderContent(): ReactElement {
    if (isOnCurrentNetwork) {
      return <StopContent key={stop.id} stop={stop} />;
    }
    if (stop) {
      return (
        <View style={styles.banner}>
          <OtherNetworkBanner subject="stop" networkId={stop.networkId} />
        </View>
      );
    }
    if (hasErrorCode(query.error, 'NOT_FOUND')) {
      const action = { label: t('seeNearby'), onPress: () => router.dismissTo('/nearby') };
      return <EmptyState mood="sad" title={t('unknownStopTitle')} action={action} />;
    }
    return (
      <QueryView query={query} errorTitle={t('unavailable')}>
        {() => null}
      </QueryView>
    );
  }

  return (
    <Page
      title={stop?.name ?? t('stopTitle')}
      backLabel={tCommon('back')}
      action={isOnCurrentNetwork && <FavoriteStopButton stop={stop} />}
      footer={isOnCurrentNetwork && <StopActions stop={stop} />}
      isScrollable={false}
      isPadded={false}
    >
      {renderContent()}
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg },
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
