import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedDepartures } from '@/api/departures';
import { StopPicker } from '@/components/search/location-picker';
import { useNow } from '@/hooks/use-now';
import { usePosition } from '@/hooks/use-position';
import { useServices } from '@/services/services-context';
import { useNetworkId } from '@/stores/preferences-store';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/icon-button';
import { TabPage } from '@/ui/page';
import { spacing } from '@/ui/tokens';

import { DepartureBoard } from './departure-board';
import { hasDeparted } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { pickStop, preferPosition, usePickedStopStore } from './picked-stop-store';
import { useIsLocating } from './use-is-locating';

export function NearbyScreen(): ReactElement {
  const t = useDepartureStrings();
  const networkId = useNetworkId();
  const { location } = useServices();
  const { permission, position, requestPermission } = usePosition();
  const pickedStop = usePickedStopStore((stops) => stops[networkId]);
  const isLocating = useIsLocating();
  const now = useNow();
  const cachedDepartures = useCachedDepartures().data?.pages[0]?.items ?? [];
  // In a tunnel there is no fix, and the last list is more useful than a stop picker.
  const hasUsableCache =
    permission === 'granted' && cachedDepartures.some((item) => !hasDeparted(item, now));
  const isAroundRider =
    !pickedStop?.isPreferred && (position !== null || isLocating || hasUsableCache);

  function switchToPosition(): void {
    preferPosition(networkId);
    if (permission === 'undetermined') {
      void requestPermission();
    } else if (position === null) {
      void location.openSettings();
    }
  }

  if (!isAroundRider && !pickedStop) {
    return (
      <TabPage title={t('nearbyTitle')} isScrollable={false} isPadded={false}>
        <View style={styles.prompt}>
          <Banner
            tone="info"
            icon="map-marker-question"
            title={t('pickTitle')}
            message={t('pickMessage')}
            action={{ label: t('enableLocation'), onPress: switchToPosition }}
          />
        </View>
        <StopPicker autoFocus={false} onSelect={(stop) => pickStop(networkId, stop)} />
      </TabPage>
    );
  }

  const stop = isAroundRider ? undefined : pickedStop;
  return (
    <TabPage
      title={stop?.name ?? t('nearbyTitle')}
      isScrollable={false}
      isPadded={false}
      action={
        <>
          {stop && (
            <IconButton
              icon="crosshairs-gps"
              label={t('aroundMe')}
              variant="filled"
              onPress={switchToPosition}
            />
          )}
          <IconButton
            icon="magnify"
            label={t(stop ? 'changeStop' : 'pickStop')}
            variant="filled"
            onPress={() => router.push('/pick-stop')}
          />
        </>
      }
    >
      <DepartureBoard key={stop?.id ?? networkId} stopId={stop?.id} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
