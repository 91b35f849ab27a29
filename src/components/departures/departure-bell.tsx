import type { ReactElement } from 'react';

import type { Departure } from '@/api/departures';
import { AlertBell } from '@/components/alerts/alert-bell';

import { useDepartureLabels } from './use-departure-labels';

interface DepartureBellProps {
  departure: Departure;
  variant: 'icon' | 'button';
}

export function DepartureBell({ departure, variant }: DepartureBellProps): ReactElement {
  const { formatName } = useDepartureLabels();
  return (
    <AlertBell
      networkId={departure.networkId}
      departureKey={departure.departureKey}
      walkMin={departure.walkMin}
      departureLabel={formatName(departure)}
      variant={variant}
    />
  );
}
