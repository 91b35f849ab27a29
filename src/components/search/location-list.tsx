import type { ReactElement, ReactNode } from 'react';

import { useLinesById } from '@/api/lines';
import type { Location } from '@/api/locations';
import { useLineLabels } from '@/components/common/use-line-labels';
import { LineBadge } from '@/ui/line-badge';
import { ListGroup, ListRow } from '@/ui/list-row';

import { LocationIcon } from './location-icon';
import { getLocationKey } from './location-key';
import { useSearchStrings } from './search.i18n';
import { StopRow } from './stop-row';

export interface LocationListProps {
  locations: Location[];
  onSelect: (location: Location) => void;
  /** A second control at the end of a stop's row. */
  renderAction?: (stop: Extract<Location, { kind: 'stop' }>) => ReactNode;
}

export function LocationList({
  locations,
  onSelect,
  renderAction,
}: LocationListProps): ReactElement {
  const t = useSearchStrings();
  const linesById = useLinesById();
  const { formatLineName, formatTermini } = useLineLabels();

  function renderRow(location: Location): ReactElement {
    const key = getLocationKey(location);
    const onPress = (): void => {
      onSelect(location);
    };
    if (location.kind === 'stop') {
      return (
        <StopRow key={key} stop={location} action={renderAction?.(location)} onPress={onPress} />
      );
    }
    if (location.kind === 'address') {
      return (
        <ListRow
          key={key}
          leading={<LocationIcon name="map-marker" />}
          title={location.name}
          subtitle={`${location.postcode} ${location.city}`}
          onPress={onPress}
        />
      );
    }
    const line = linesById.get(location.id);
    const title = line ? formatLineName(line) : t('lineName', { name: location.name });
    const subtitle = formatTermini(location.termini) || undefined;
    return (
      <ListRow
        key={key}
        leading={line && <LineBadge line={line} />}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, subtitle].filter(Boolean).join(', ')}
        onPress={onPress}
      />
    );
  }

  return <ListGroup>{locations.map(renderRow)}</ListGroup>;
}
