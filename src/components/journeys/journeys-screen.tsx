import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { spacing } from '@/ui/tokens';

import { EndpointForm } from './endpoint-form';
import { JourneyHistory } from './journey-history';
import { updateSearch } from './journey-navigation';
import { JourneyResults } from './journey-results';
import { parseJourneyParams } from './journey-search';
import type { JourneyParams, JourneyTime } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { SearchChips } from './search-chips';
import { TimeDialog } from './time-dialog';

export function JourneysScreen(): ReactElement {
  const t = useJourneyStrings();
  const tCommon = useCommonStrings();
  const search = parseJourneyParams(useLocalSearchParams<Partial<JourneyParams>>());
  const [isEditingTime, setIsEditingTime] = useState(false);
  const editTime = (): void => setIsEditingTime(true);

  function submitTime(time: JourneyTime | null): void {
    setIsEditingTime(false);
    updateSearch({ ...search, time });
  }

  function renderContent(): ReactElement {
    const { origin, destination } = search;
    if (destination === null) {
      return <JourneyHistory search={search} />;
    }
    if (destination.value === origin.value) {
      return <EmptyState title={t('sameEndpoints.title')} message={t('sameEndpoints.message')} />;
    }
    return <JourneyResults search={{ ...search, destination }} onEditTime={editTime} />;
  }

  return (
    <Page title={t('title')} backLabel={tCommon('back')}>
      <View style={styles.form}>
        <EndpointForm search={search} />
        <SearchChips search={search} onEditTime={editTime} />
      </View>
      {renderContent()}
      {isEditingTime && (
        <TimeDialog
          time={search.time}
          onSubmit={submitTime}
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, marginBottom: -spacing.md },
});
