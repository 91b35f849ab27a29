import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentNetwork, useNetworks } from '@/api/networks';
import type { Network } from '@/api/schemas';
import { QueryView } from '@/components/common/query-view';
import { CommuteCard } from '@/components/favorites/commute-card';
import { StatusLayerToggle } from '@/components/traffic/status-layer-toggle';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { colors, spacing } from '@/ui/tokens';

import { FilterBar } from './filter-bar';
import { FilterButton } from './filter-chips';
import { LiveCard } from './live-card';
import { MapNotices } from './map-notices';
import { useMapStrings } from './map.i18n';
import { NetworkMap } from './network-map';
import { RecenterButton } from './recenter-button';
import { SearchBar } from './search-bar';
import { useMapCamera } from './use-map-camera';

const TOP_CONTROLS_HEIGHT = 108;
const DEFAULT_BOTTOM_BAR_HEIGHT = 80;
const MIN_REGULAR_WIDTH = 360;

function MapWithControls({ network }: { network: Network }): ReactElement {
  const t = useMapStrings();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const camera = useMapCamera(network);
  const requireSignIn = useRequireSignIn();
  const [bottomBarHeight, setBottomBarHeight] = useState(DEFAULT_BOTTOM_BAR_HEIGHT);
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <NetworkMap
        camera={camera}
        topInset={insets.top + TOP_CONTROLS_HEIGHT}
        bottomInset={bottomBarHeight + cardHeight}
      />
      <View style={[styles.top, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.searchRow}>
          <SearchBar />
          <FilterButton isFloating />
        </View>
        <FilterBar isFloating />
        <MapNotices network={network} />
      </View>
      <View style={styles.cardRow}>
        <View
          style={styles.card}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <CommuteCard />
        </View>
        <View style={styles.sideButtons}>
          <StatusLayerToggle />
          <RecenterButton network={network} onRecenter={camera.recenter} />
        </View>
      </View>
      <View
        style={styles.bottomBar}
        onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
      >
        <LiveCard />
        <Button
          label={t('report')}
          icon="plus"
          iconPosition="end"
          size="large"
          style={isNarrow && styles.narrowButton}
          onPress={() => requireSignIn(() => router.push('/sheets/new-report'))}
        />
      </View>
    </View>
  );
}

export function MapScreen(): ReactElement {
  const networks = useNetworks();
  const network = useCurrentNetwork();
  if (network === undefined) {
    return (
      <Page>
        <QueryView query={networks}>{() => null}</QueryView>
      </Page>
    );
  }
  return <MapWithControls key={network.id} network={network} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  top: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  cardRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  sideButtons: { gap: spacing.sm },
  narrowButton: { paddingHorizontal: spacing.md },
  bottomBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
