import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { clearFilters, useReportFilters } from '@/stores/filter-store';
import { useNetworkId } from '@/stores/preferences-store';
import { Button } from '@/ui/button';
import { ChipRow } from '@/ui/chip';
import { navigateBack } from '@/ui/navigate-back';
import { Section } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';

import { TypeFilterChips } from './filter-chips';
import { LineFilterSection } from './line-filter-section';
import { useMapStrings } from './map.i18n';

export function FilterSheet(): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const networkId = useNetworkId();
  const { types, lineIds } = useReportFilters();
  const { reports } = useFilteredReports();
  const clearButton = types.length + lineIds.length > 0 && (
    <Button
      label={tCommon('clear')}
      variant="ghost"
      size="small"
      onPress={() => clearFilters(networkId)}
    />
  );

  return (
    <Sheet
      title={t('filters')}
      closeLabel={tCommon('close')}
      action={clearButton}
      footer={<Button label={t('showReports', { count: reports.length })} onPress={navigateBack} />}
    >
      <Section title={t('types')}>
        <ChipRow isWrapping>
          <TypeFilterChips />
        </ChipRow>
      </Section>
      <LineFilterSection />
    </Sheet>
  );
}
