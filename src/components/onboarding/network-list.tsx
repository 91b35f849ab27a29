import type { ReactElement } from 'react';

import { useNetworks } from '@/api/networks';
import type { NetworkId } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { playSelectionHaptic } from '@/ui/haptics';
import { ListGroup, ListRow } from '@/ui/list-row';
import { TRANSIT_MODE_ICONS } from '@/ui/transit-modes';

import { useOnboardingStrings } from './onboarding.i18n';

interface NetworkListProps {
  onChoose: (networkId: NetworkId) => void;
  /** Turns the rows into radio buttons. */
  selectedId?: NetworkId;
}

export function NetworkList({ onChoose, selectedId }: NetworkListProps): ReactElement {
  const t = useOnboardingStrings();
  const tCommon = useCommonStrings();
  return (
    <QueryView query={useNetworks()} isCompact>
      {(networks) => (
        <ListGroup>
          {networks.map(({ id, name, modes, isAvailable }) => (
            <ListRow
              key={id}
              icon={TRANSIT_MODE_ICONS[modes[0] ?? 'bus']}
              title={name}
              subtitle={
                isAvailable
                  ? modes.map((mode) => tCommon(`mode.${mode}`)).join(' · ')
                  : t('unavailable')
              }
              isDisabled={!isAvailable}
              isSelected={selectedId === undefined ? undefined : id === selectedId}
              hasChevron={isAvailable && selectedId === undefined}
              onPress={() => {
                playSelectionHaptic();
                onChoose(id);
              }}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
