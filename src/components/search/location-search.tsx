import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH, useLocations } from '@/api/locations';
import type { Location } from '@/api/locations';
import { FavoriteShortcuts } from '@/components/favorites/favorite-shortcuts';
import { usePosition } from '@/hooks/use-position';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { LocationList } from './location-list';
import type { LocationListProps } from './location-list';
import { useRecentLocations } from './recent-locations-store';
import { SearchResults } from './search-results';
import { useSearchStrings } from './search.i18n';
import { useDebouncedValue } from './use-debounced-value';

const DEBOUNCE_DELAY_MS = 120;

interface LocationSearchProps extends Omit<LocationListProps, 'locations'> {
  label: string;
  placeholder?: string;
  kinds: Location['kind'][];
  autoFocus?: boolean;
  /** Shown while the field is empty, above and below the recent searches. */
  shortcuts?: ReactNode;
  suggestions?: ReactNode;
}

/** A search field over its results. It fills its parent and applies its own gutter. */
export function LocationSearch({
  label,
  placeholder = label,
  kinds,
  autoFocus = true,
  shortcuts,
  suggestions,
  onSelect,
  renderAction,
}: LocationSearchProps): ReactElement {
  const t = useSearchStrings();
  const [input, setInput] = useState('');
  const text = input.trim();
  const searchedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const query = useLocations(searchedText, kinds, usePosition().position);
  const { recentLocations, addRecentLocation, clearRecentLocations } = useRecentLocations();
  const visibleRecents = recentLocations.filter(({ kind }) => kinds.includes(kind));

  function selectFavorite(location: Location): void {
    Keyboard.dismiss();
    onSelect(location);
  }

  function selectLocation(location: Location): void {
    Keyboard.dismiss();
    addRecentLocation(location);
    onSelect(location);
  }

  const listProps = { onSelect: selectLocation, renderAction };
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <SearchField
          label={label}
          placeholder={placeholder}
          clearLabel={t('clearField')}
          value={input}
          onChangeText={setInput}
          maxLength={MAX_QUERY_LENGTH}
          isLoading={query.isFetching}
          autoFocus={autoFocus}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {text !== '' && searchedText !== '' ? (
          <SearchResults query={query} text={searchedText} {...listProps} />
        ) : (
          <>
            {shortcuts}
            <FavoriteShortcuts
              kinds={kinds}
              onSelect={selectFavorite}
              renderAction={renderAction}
            />
            {visibleRecents.length > 0 && (
              <Section
                title={t('recent')}
                action={{ label: t('clearRecent'), onPress: clearRecentLocations }}
              >
                <LocationList locations={visibleRecents} {...listProps} />
              </Section>
            )}
            {suggestions}
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.xl },
});
