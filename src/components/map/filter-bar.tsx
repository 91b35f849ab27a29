import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useLinesWithIds } from '@/api/lines';
import { useReportFilters } from '@/stores/filter-store';
import { ChipRow } from '@/ui/chip';
import { spacing } from '@/ui/tokens';

import { LineFilterChip, TypeFilterChips } from './filter-chips';

/** Active filters come first, so that none is hidden past the screen's edge. */
export function FilterBar({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { types, lineIds } = useReportFilters();
  const lines = useLinesWithIds(lineIds);
  const isFocused = useIsFocused();
  const [firstTypes, setFirstTypes] = useState(types);

  // The order changes only under another screen, so that a chip never moves under the finger.
  if (!isFocused && firstTypes !== types) {
    setFirstTypes(types);
  }

  return (
    <ChipRow gutter={isFloating ? spacing.md : spacing.lg}>
      {lines.map((line) => (
        <LineFilterChip key={line.id} line={line} isFloating={isFloating} />
      ))}
      <TypeFilterChips isFloating={isFloating} firstTypes={firstTypes} />
    </ChipRow>
  );
}
