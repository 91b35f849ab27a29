import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PositionLocation } from '@/api/locations';
import { usePosition } from '@/hooks/use-position';
import type { Coordinates } from '@/lib/geo';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';

import { LocationIcon } from './location-icon';
import { useSearchStrings } from './search.i18n';

const POSITION_TIMEOUT_MS = 8_000;

interface MyPositionRowProps {
  onSelect: (location: PositionLocation) => void;
}

export function MyPositionRow({ onSelect }: MyPositionRowProps): ReactElement {
  const t = useSearchStrings();
  const { location } = useServices();
  const { permission, position, requestPermission } = usePosition();

  async function findPosition(): Promise<Coordinates | null> {
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') {
      return null;
    }
    return (
      position ??
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`));
        }, POSITION_TIMEOUT_MS);
        void location
          .getCurrentPosition()
          .then(resolve, reject)
          .finally(() => {
            clearTimeout(timer);
          });
      })
    );
  }
  const lookup = useMutation({ mutationFn: findPosition });

  function selectPosition(): void {
    if (permission === 'denied') {
      void location.openSettings();
      return;
    }
    lookup.mutate(undefined, {
      onSuccess(found) {
        if (found) {
          onSelect({ kind: 'position', name: t('myPosition'), lat: found.lat, lng: found.lng });
        }
      },
    });
  }

  function getSubtitle(): string | undefined {
    if (permission === 'denied') {
      return t('positionDenied');
    }
    if (lookup.isPending) {
      return t('locating');
    }
    return lookup.isError ? t('positionFailed') : undefined;
  }

  return (
    <ListGroup>
      <ListRow
        leading={<LocationIcon name="crosshairs-gps" color={colors.userPosition} />}
        title={t('myPosition')}
        subtitle={getSubtitle()}
        hasChevron={false}
        onPress={selectPosition}
      />
    </ListGroup>
  );
}
