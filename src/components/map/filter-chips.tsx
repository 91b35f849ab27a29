import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Line } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useLineLabels } from '@/components/common/use-line-labels';
import { toggleLineFilter, toggleTypeFilter, useReportFilters } from '@/stores/filter-store';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { LineBadge } from '@/ui/line-badge';
import { REPORT_TYPE_STYLES, REPORT_TYPES } from '@/ui/report-types';
import type { ReportType } from '@/ui/report-types';

import { useMapStrings } from './map.i18n';

interface FloatingProps {
  /** Over the map. */
  isFloating?: boolean;
}

interface TypeFilterChipsProps extends FloatingProps {
  /** These come before the other types. */
  firstTypes?: ReportType[];
}

export function TypeFilterChips({
  isFloating,
  firstTypes = [],
}: TypeFilterChipsProps): ReactElement[] {
  const tCommon = useCommonStrings();
  const { types } = useReportFilters();
  return [...new Set([...firstTypes, ...REPORT_TYPES])].map((type) => (
    <Chip
      key={type}
      label={tCommon(`reportType.${type}`)}
      icon={REPORT_TYPE_STYLES[type].icon}
      iconColor={REPORT_TYPE_STYLES[type].color}
      isSelected={types.includes(type)}
      isFloating={isFloating}
      onPress={() => toggleTypeFilter(type)}
    />
  ));
}

export function LineFilterChip({ line, isFloating }: FloatingProps & { line: Line }): ReactElement {
  const tCommon = useCommonStrings();
  const { lineIds } = useReportFilters();
  const { formatLineName } = useLineLabels();
  const modeName = tCommon(`mode.${line.mode}`);
  const termini = line.termini?.join(' – ');
  return (
    <Chip
      label={termini ?? modeName}
      accessibilityLabel={[formatLineName(line), termini].filter(Boolean).join(' ')}
      leading={<LineBadge line={line} size="small" />}
      isSelected={lineIds.includes(line.id)}
      isFloating={isFloating}
      onPress={() => toggleLineFilter(line.networkId, line.id)}
    />
  );
}

export function FilterButton({ isFloating }: FloatingProps): ReactElement {
  const t = useMapStrings();
  const { types, lineIds } = useReportFilters();
  const count = types.length + lineIds.length;
  return (
    <IconButton
      icon="tune-variant"
      label={count === 0 ? t('filters') : t('activeFilters', { count })}
      variant={isFloating ? 'floating' : 'plain'}
      badgeCount={count}
      onPress={() => router.push('/sheets/filters')}
    />
  );
}
