import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Location } from '@/api/locations';
import { QueryView } from '@/components/common/query-view';
import { moveToFront } from '@/lib/move-to-front';
import { useFavorites } from '@/stores/favorites-store';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { LocationList } from './location-list';
import type { LocationListProps } from './location-list';
import { useSearchStrings } from './search.i18n';

interface SearchResultsProps extends Omit<LocationListProps, 'locations'> {
  query: UseQueryResult<Location[]>;
  text: string;
}

export function SearchResults({ query, text, ...listProps }: SearchResultsProps): ReactElement {
  const t = useSearchStrings();
  const { lineIds, stops } = useFavorites();
  const favoriteIds = [...lineIds, ...stops.map(({ id }) => id)];
  const skeleton = <SkeletonList label={t('loading')} rowCount={4} hasTrailing={false} />;

  function renderNoMatch(): ReactElement {
    if (query.isPlaceholderData) {
      return skeleton;
    }
    // The server matches a single character against line names only.
    if (text.length === 1) {
      return (
        <Text color="textMuted" align="center">
          {t('typeMore')}
        </Text>
      );
    }
    return (
      <EmptyState mood="sad" title={t('noMatchTitle', { text })} message={t('noMatchMessage')} />
    );
  }

  function renderSections(matches: Location[]): ReactElement {
    const locations = moveToFront(
      matches,
      (match) => match.kind !== 'address' && favoriteIds.includes(match.id),
    );
    // The kind of the best match comes first.
    const kinds = [...new Set(locations.map(({ kind }) => kind))];
    return (
      <>
        {kinds.map((kind) => (
          <Section key={kind} title={t(`section.${kind}`)}>
            <LocationList
              locations={locations.filter((location) => location.kind === kind)}
              {...listProps}
            />
          </Section>
        ))}
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(locations) => (locations.length === 0 ? renderNoMatch() : renderSections(locations))}
    </QueryView>
  );
}
