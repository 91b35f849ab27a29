import type { ReactElement } from 'react';

import { useNow } from '@/hooks/use-now';
import { formatTimeOfDay } from '@/lib/paris-time';
import { toggleItem } from '@/lib/toggle-item';
import { Chip, ChipRow } from '@/ui/chip';

import { updateSearch } from './journey-navigation';
import type { JourneySearch } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { countDaysBetween } from './paris-clock';
import { useJourneyLabels } from './use-journey-labels';

interface SearchChipsProps {
  search: JourneySearch;
  onEditTime: () => void;
}

/** The time of the search, then one chip for each excluded line. */
export function SearchChips({ search, onEditTime }: SearchChipsProps): ReactElement {
  const t = useJourneyStrings();
  const now = useNow();
  const { formatLineId, formatRelativeDay } = useJourneyLabels();
  const { time, excludedLineIds } = search;

  function formatTime(): string {
    if (!time) {
      return t('time.now');
    }
    const text = `${t(`time.${time.mode}`)} ${formatTimeOfDay(time.instant)}`;
    const isToday = countDaysBetween(now, time.instant) === 0;
    return isToday ? text : `${text} · ${formatRelativeDay(time.instant, now)}`;
  }

  return (
    <ChipRow isWrapping>
      <Chip
        icon="clock-outline"
        label={formatTime()}
        accessibilityLabel={`${t('time.title')}, ${formatTime()}`}
        onPress={onEditTime}
      />
      {excludedLineIds.map((lineId) => (
        <Chip
          key={lineId}
          icon="close"
          label={t('withoutLine', { line: formatLineId(lineId) })}
          accessibilityLabel={t('includeLine', { line: formatLineId(lineId) })}
          onPress={() =>
            updateSearch({ ...search, excludedLineIds: toggleItem(excludedLineIds, lineId) })
          }
        />
      ))}
    </ChipRow>
  );
}
