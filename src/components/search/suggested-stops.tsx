import type { ReactElement } from 'react';

import type { StopLocation } from '@/api/locations';
import { useCurrentNetwork } from '@/api/networks';
import { useNearbyStops } from '@/api/stops';
import { usePosition } from '@/hooks/use-position';
import { ListGroup } from '@/ui/list-row';
import { Section } from '@/ui/section-header';

import { useSearchStrings } from './search.i18n';
import { StopRow } from './stop-row';

const RADIUS_M = 1_000;
const MAX_STOP_COUNT = 5;

interface SuggestedStopsProps {
  onSelect: (stop: StopLocation) => void;
}

/** The stops around the rider, or around the network's centre without a position. */
export function SuggestedStops({ onSelect }: SuggestedStopsProps): ReactElement | null {
  const t = useSearchStrings();
  const { position } = usePosition();
  const network = useCurrentNetwork();
  const { data: stops = [] } = useNearbyStops(position ?? network?.center ?? null, RADIUS_M);
  if (stops.length === 0) {
    return null;
  }
  const locations = stops
    .slice(0, MAX_STOP_COUNT)
    .map(({ id, name, lat, lng, lineIds }): StopLocation => {
      return { kind: 'stop', id, name, lat, lng, lineIds, landmarkName: null };
    });
  return (
    <Section title={t(position ? 'nearbyStops' : 'centralStops')}>
      <ListGroup>
        {locations.map((stop) => (
          <StopRow
            key={stop.id}
            stop={stop}
            onPress={() => {
              onSelect(stop);
            }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
