import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { toServerTime } from '@/stores/server-clock-store';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';

import {
  clearJourneyHistory,
  getRecentSearchKey,
  useJourneyHistory,
} from './journey-history-store';
import { openEndpointPicker, updateSearch } from './journey-navigation';
import { JourneyOption } from './journey-option';
import type { JourneySearch } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { useJourneyLabels } from './use-journey-labels';

/** The journey opened last, which is kept on the device and so needs no network. */
export function LastJourney(): ReactElement | null {
  const t = useJourneyStrings();
  const now = useNow();
  const { formatAge } = useFormatters();
  const { formatEndpoint } = useJourneyLabels();
  const { lastJourney } = useJourneyHistory();
  if (!lastJourney) {
    return null;
  }
  const { search, journey, fetchedAtMs } = lastJourney;
  const route = [search.origin, search.destination].map(formatEndpoint).join(' → ');
  const age = t('updated', { age: formatAge(toServerTime(fetchedAtMs), now) });
  return (
    <Section title={t('lastJourney')}>
      <View>
        <Text variant="headline">{route}</Text>
        <Text color="textMuted">{age}</Text>
      </View>
      <JourneyOption journey={journey} onPress={() => router.push('/journeys/detail')} />
    </Section>
  );
}

/** What the Route screen shows until it has a destination. */
export function JourneyHistory({ search }: { search: JourneySearch }): ReactElement {
  const t = useJourneyStrings();
  const tCommon = useCommonStrings();
  const { formatEndpoint } = useJourneyLabels();
  const { recentSearches } = useJourneyHistory();
  if (recentSearches.length === 0) {
    return (
      <EmptyState
        title={t('start.title')}
        message={t('start.message')}
        mood="happy"
        action={{
          label: t('start.action'),
          onPress: () => openEndpointPicker(search, 'destination'),
        }}
      />
    );
  }
  return (
    <>
      <LastJourney />
      <Section
        title={t('recent')}
        action={{ label: tCommon('clear'), onPress: clearJourneyHistory }}
      >
        <ListGroup>
          {recentSearches.map((recent) => (
            <ListRow
              key={getRecentSearchKey(recent)}
              icon="history"
              title={formatEndpoint(recent.destination)}
              subtitle={t('fromOrigin', { origin: formatEndpoint(recent.origin) })}
              onPress={() => updateSearch({ ...search, ...recent })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
