import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { StaleDataBanner } from '@/components/common/query-view';
import { Banner } from '@/ui/banner';
import { Page } from '@/ui/page';
import { spacing } from '@/ui/tokens';

import { useJourneyHistory } from './journey-history-store';
import type { OpenedJourney } from './journey-history-store';
import { JourneyMap } from './journey-map';
import { returnToSearch } from './journey-navigation';
import { JourneyOption } from './journey-option';
import { JourneyTimeline } from './journey-timeline';
import { useJourneyStrings } from './journeys.i18n';
import { useJourneyLabels } from './use-journey-labels';
import { useLiveJourney } from './use-live-journey';

function JourneyDetail({ opened }: { opened: OpenedJourney }): ReactElement {
  const t = useJourneyStrings();
  const tCommon = useCommonStrings();
  const { formatEndpoint } = useJourneyLabels();
  const { journey, problem, query } = useLiveJourney(opened);
  const { search } = opened;

  /** The lines that the journey already avoids stay avoided. */
  function avoidLine(lineId: string): void {
    const lineIds = new Set([...search.excludedLineIds, ...journey.avoidedLineIds, lineId]);
    returnToSearch({ ...search, excludedLineIds: [...lineIds] });
  }

  return (
    <Page
      title={formatEndpoint(search.destination)}
      subtitle={t('fromOrigin', { origin: formatEndpoint(search.origin) })}
      backLabel={tCommon('back')}
      isScrollable={false}
      isPadded={false}
    >
      <JourneyMap journey={journey} />
      <ScrollView contentContainerStyle={styles.content}>
        <StaleDataBanner query={query} />
        {problem !== null && (
          <Banner
            tone="danger"
            message={t(`problem.${problem}`)}
            action={{ label: t('problem.action'), onPress: () => returnToSearch(search) }}
          />
        )}
        <JourneyOption journey={journey} />
        <JourneyTimeline
          journey={journey}
          search={search}
          hasBell={problem !== 'cancelled'}
          onAvoidLine={avoidLine}
        />
      </ScrollView>
    </Page>
  );
}

/** Shows the journey opened last, from the device, so that it stays readable offline. */
export function JourneyDetailScreen(): ReactElement {
  const { lastJourney } = useJourneyHistory();
  if (lastJourney === null) {
    return <Redirect href="/journeys" />;
  }
  return <JourneyDetail key={lastJourney.journey.id} opened={lastJourney} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
