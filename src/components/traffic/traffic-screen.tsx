import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLineStatuses } from '@/api/line-statuses';
import { useLines } from '@/api/lines';
import { useCurrentNetwork } from '@/api/networks';
import type { Line } from '@/api/schemas';
import { useTrafficMessages } from '@/api/traffic-messages';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryError, StaleDataBanner } from '@/components/common/query-view';
import { useLineLabels } from '@/components/common/use-line-labels';
import { TrafficMessageCard } from '@/components/line/traffic-message-card';
import { useFavorites } from '@/stores/favorites-store';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Page } from '@/ui/page';
import { SearchField } from '@/ui/search-field';
import { SectionHeader } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { buildBoardItems } from './board-items';
import type { BoardItem } from './board-items';
import { LineStatusRow } from './line-status-row';
import { useTrafficStrings } from './traffic.i18n';

// The default follows the first visible row, which would hide a line that moves above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function NetworkMessages(): ReactElement {
  const messages = (useTrafficMessages().data?.items ?? []).filter(
    ({ lineIds, isActive }) => isActive && lineIds.length === 0,
  );
  return (
    <View style={styles.messages}>
      {messages.map((message) => (
        <TrafficMessageCard key={message.id} message={message} />
      ))}
    </View>
  );
}

function BoardRow({ item }: { item: BoardItem }): ReactElement {
  const t = useTrafficStrings();
  if (item.kind === 'line') {
    return <LineStatusRow line={item.line} lineStatus={item.lineStatus} />;
  }
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={t(item.id)} />
      {item.id === 'otherLines' && (
        <Text variant="caption" color="textMuted">
          {t('noReportsCaveat')}
        </Text>
      )}
    </View>
  );
}

function TrafficBoard({ searchText }: { searchText: string }): ReactElement {
  const t = useTrafficStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const linesQuery = useLines();
  const statusesQuery = useLineStatuses();
  const { lineIds } = useFavorites();
  const isFocused = useIsFocused();
  const [firstLineIds, setFirstLineIds] = useState(lineIds);

  // The order changes only under another screen, so that a starred row stays under the finger.
  if (!isFocused && firstLineIds !== lineIds) {
    setFirstLineIds(lineIds);
  }

  if (linesQuery.data === undefined || statusesQuery.data === undefined) {
    const missingQuery = linesQuery.data === undefined ? linesQuery : statusesQuery;
    return missingQuery.errorUpdateCount > 0 ? (
      <QueryError query={missingQuery} title={t('unavailable')} />
    ) : (
      <SkeletonList label={tCommon('loading')} />
    );
  }

  const prefix = searchText.trim().toLowerCase();
  const matchesSearch = (line: Line): boolean =>
    line.shortName.toLowerCase().startsWith(prefix) ||
    (prefix.length > 1 && formatLineName(line).toLowerCase().startsWith(prefix));
  const lines = linesQuery.data.filter(matchesSearch);
  return (
    <FlashList
      key={prefix}
      data={buildBoardItems(lines, statusesQuery.data, firstLineIds)}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <BoardRow item={item} />}
      ListHeaderComponent={prefix === '' ? NetworkMessages : undefined}
      ListEmptyComponent={
        <EmptyState mood="sad" title={t('noLine')} message={t('noLineMessage')} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
    />
  );
}

export function TrafficScreen(): ReactElement {
  const t = useTrafficStrings();
  const tCommon = useCommonStrings();
  const [searchText, setSearchText] = useState('');
  return (
    <Page
      title={t('title')}
      subtitle={useCurrentNetwork()?.name}
      backLabel={tCommon('back')}
      action={
        <IconButton
          icon="star-cog-outline"
          label={t('favorites')}
          onPress={() => router.navigate('/favorites')}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <View style={styles.header}>
        <SearchField
          label={t('searchLine')}
          clearLabel={tCommon('clear')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <StaleDataBanner query={useLineStatuses()} />
      </View>
      <TrafficBoard searchText={searchText} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  messages: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  sectionHeader: { padding: spacing.lg, paddingBottom: spacing.xs },
});
