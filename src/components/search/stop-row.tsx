import type { ReactElement, ReactNode } from 'react';

import { useLinesWithIds } from '@/api/lines';
import type { StopLocation } from '@/api/locations';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { useLineLabels } from '@/components/common/use-line-labels';
import { ListRow } from '@/ui/list-row';
import { TRANSIT_MODE_ICONS } from '@/ui/transit-modes';

import { LocationIcon } from './location-icon';
import { useSearchStrings } from './search.i18n';

const MAX_LINE_COUNT = 6;

interface StopRowProps {
  stop: StopLocation;
  action?: ReactNode;
  onPress: () => void;
}

export function StopRow({ stop, action, onPress }: StopRowProps): ReactElement {
  const t = useSearchStrings();
  const { formatLineName } = useLineLabels();
  const lines = useLinesWithIds(stop.lineIds);
  const landmark =
    stop.landmarkName === null ? undefined : t('landmark', { name: stop.landmarkName });
  const lineNames = lines.slice(0, MAX_LINE_COUNT).map(formatLineName);
  return (
    <ListRow
      leading={<LocationIcon name={TRANSIT_MODE_ICONS[lines.at(0)?.mode ?? 'bus']} />}
      title={stop.name}
      subtitle={landmark}
      details={<LineBadgeList lines={lines} maxCount={MAX_LINE_COUNT} />}
      action={action}
      accessibilityLabel={[stop.name, landmark, ...lineNames].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
