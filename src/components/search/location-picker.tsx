import type { ReactElement } from 'react';

import type { PickedLocation, StopLocation } from '@/api/locations';

import { LocationSearch } from './location-search';
import { MyPositionRow } from './my-position-row';
import { useSearchStrings } from './search.i18n';
import { SuggestedStops } from './suggested-stops';

interface StopPickerProps {
  onSelect: (stop: StopLocation) => void;
  autoFocus?: boolean;
}

interface LocationPickerProps {
  label: string;
  onSelect: (location: PickedLocation) => void;
  autoFocus?: boolean;
}

export function StopPicker({ onSelect, autoFocus }: StopPickerProps): ReactElement {
  const t = useSearchStrings();
  return (
    <LocationSearch
      label={t('stopLabel')}
      kinds={['stop']}
      autoFocus={autoFocus}
      suggestions={<SuggestedStops onSelect={onSelect} />}
      onSelect={(location) => {
        if (location.kind === 'stop') {
          onSelect(location);
        }
      }}
    />
  );
}

/** Picks a stop, an address or the rider's position. */
export function LocationPicker({ label, onSelect, autoFocus }: LocationPickerProps): ReactElement {
  const t = useSearchStrings();
  return (
    <LocationSearch
      label={label}
      placeholder={t('locationPlaceholder')}
      kinds={['stop', 'address']}
      autoFocus={autoFocus}
      shortcuts={<MyPositionRow onSelect={onSelect} />}
      suggestions={<SuggestedStops onSelect={onSelect} />}
      onSelect={(location) => {
        if (location.kind !== 'line') {
          onSelect(location);
        }
      }}
    />
  );
}
