import type { ReactElement } from 'react';

import type { DepartureFilters } from '@/api/departures';
import { useCommonStrings } from '@/components/common/common.i18n';
import { toggleItem } from '@/lib/toggle-item';
import { Chip, ChipRow } from '@/ui/chip';
import { TRANSIT_MODE_ICONS } from '@/ui/transit-modes';
import type { TransitMode } from '@/ui/transit-modes';

import { useDepartureStrings } from './departures.i18n';

interface DepartureFilterChipsProps {
  availableModes: TransitMode[];
  hasCatchableChip: boolean;
  filters: DepartureFilters;
  onChange: (filters: DepartureFilters) => void;
}

export function DepartureFilterChips({
  availableModes,
  hasCatchableChip,
  filters,
  onChange,
}: DepartureFilterChipsProps): ReactElement | null {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  // A selected mode keeps its chip after the rider has walked away from it, to be unselected.
  const modes = [...new Set([...availableModes, ...filters.modes])];
  const hasModeChips = modes.length > 1 || filters.modes.length > 0;
  if (!hasModeChips && !hasCatchableChip) {
    return null;
  }
  return (
    <ChipRow>
      {hasCatchableChip && (
        <Chip
          label={t('catchable')}
          accessibilityLabel={t('catchableOnly')}
          icon="walk"
          isSelected={filters.isCatchableOnly}
          onPress={() => onChange({ ...filters, isCatchableOnly: !filters.isCatchableOnly })}
        />
      )}
      {hasModeChips &&
        modes.map((mode) => (
          <Chip
            key={mode}
            label={tCommon(`mode.${mode}`)}
            icon={TRANSIT_MODE_ICONS[mode]}
            isSelected={filters.modes.includes(mode)}
            onPress={() => onChange({ ...filters, modes: toggleItem(filters.modes, mode) })}
          />
        ))}
    </ChipRow>
  );
}
