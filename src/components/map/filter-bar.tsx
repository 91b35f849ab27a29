import type { ReactElement } from 'react';

import { useLinesWithIds } from '@/api/lines';
import { useReportFilters } from '@/stores/filter-store';
import { ChipRow } from '@/ui/chip';
import { spacing } from '@/ui/tokens';

import { LineFilterChip, TypeFilterChips } from './filter-chips';

/** The lines that the rider filters on, then the six types. */
export function FilterBar({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const lines = useLinesWithIds(useReportFilters().lineIds);
  return (
    <ChipRow gutter={isFloating ? spacing.md : spacing.lg}>
      {lines.map((line) => (
        <LineFilterChip key={line.id} line={line} isFloating={isFloating} />
      ))}
      <TypeFilterChips isFloating={isFloating} />
    </ChipRow>
  );
}
