import { useState } from 'react';
import type { ReactElement } from 'react';

import { useLines } from '@/api/lines';
import type { Line } from '@/api/schemas';
import { QueryView } from '@/components/common/query-view';
import { moveToFront } from '@/lib/move-to-front';
import { useFavorites } from '@/stores/favorites-store';
import { useReportFilters } from '@/stores/filter-store';
import { ChipRow } from '@/ui/chip';
import { Section } from '@/ui/section-header';
import { SheetTextField } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { LineFilterChip } from './filter-chips';
import { useMapStrings } from './map.i18n';

// Île-de-France has about 2,000 lines; the rest are reached by search.
const MAX_CHIP_COUNT = 30;

function findLines(lines: Line[], searchText: string, firstLineIds: string[]): Line[] {
  const prefix = searchText.trim().toLowerCase();
  const getRank = ({ id, shortName }: Line): number =>
    shortName.toLowerCase() === prefix || firstLineIds.includes(id) ? 0 : 1;
  return lines
    .filter(({ shortName }) => shortName.toLowerCase().startsWith(prefix))
    .sort((left, right) => getRank(left) - getRank(right));
}

interface LineChoicesProps {
  lines: Line[];
  firstLineIds: string[];
  renderLine: (line: Line) => ReactElement;
}

/** A network's lines as chips, with a search field when they do not all fit. */
export function LineChoices({ lines, firstLineIds, renderLine }: LineChoicesProps): ReactElement {
  const t = useMapStrings();
  const [searchText, setSearchText] = useState('');
  // The order is fixed when the sheet opens, so that a chip does not move under the finger.
  const [initialFirstLineIds] = useState(firstLineIds);
  const { lineIds: favoriteLineIds } = useFavorites();
  const matches = findLines(
    moveToFront(lines, ({ id }) => favoriteLineIds.includes(id)),
    searchText,
    [...favoriteLineIds, ...initialFirstLineIds],
  );
  const remainingCount = matches.length - MAX_CHIP_COUNT;

  return (
    <>
      {lines.length > MAX_CHIP_COUNT && (
        <SheetTextField
          label={t('searchLine')}
          placeholder={t('searchLine')}
          isLabelHidden
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipRow isWrapping>{matches.slice(0, MAX_CHIP_COUNT).map(renderLine)}</ChipRow>
      {matches.length === 0 && <Text color="textMuted">{t('noLine')}</Text>}
      {remainingCount > 0 && (
        <Text color="textMuted">{t('moreLines', { count: remainingCount })}</Text>
      )}
    </>
  );
}

export function LineFilterSection(): ReactElement {
  const t = useMapStrings();
  const { lineIds } = useReportFilters();
  return (
    <Section title={t('lines')}>
      <QueryView query={useLines()} isCompact>
        {(lines) => (
          <LineChoices
            lines={lines}
            firstLineIds={lineIds}
            renderLine={(line) => <LineFilterChip key={line.id} line={line} />}
          />
        )}
      </QueryView>
    </Section>
  );
}
