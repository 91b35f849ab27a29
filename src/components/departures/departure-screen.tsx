import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useDeparture } from '@/api/departures';
import type { DepartureDetail } from '@/api/departures';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView, StaleDataBanner } from '@/components/common/query-view';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useNow } from '@/hooks/use-now';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { LineBadge } from '@/ui/line-badge';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';

import { CallTimeline } from './call-timeline';
import { DataStatusLine, StaleFeedBanner } from './data-status';
import { DepartureBell } from './departure-bell';
import { DepartureRow } from './departure-row';
import { DepartureSummary } from './departure-summary';
import { COUNTDOWN_INTERVAL_MS, getDepartureTiming } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { LineDisruptionBanner } from './line-disruption-banner';
import { useWalkingTimes } from './use-walking-times';

interface DeparturePageProps {
  query: ReturnType<typeof useDeparture>;
  detail: DepartureDetail;
}

function DeparturePage({ query, detail }: DeparturePageProps): ReactElement {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const applyWalkingTime = useWalkingTimes(detail.origin, () => void query.refetch());
  const departure = applyWalkingTime(detail.departure);
  const timing = getDepartureTiming(departure, now);
  const { line, direction, missionCode } = departure;
  const isUpcoming = !departure.cancelled && !timing.hasDeparted;
  const isMissed = !isUpcoming || timing.isCatchable === false;

  const nextDeparture = detail.nextDeparture && (
    <Section title={t('nextDeparture')}>
      <Card isPadded={false}>
        <DepartureRow departure={applyWalkingTime(detail.nextDeparture)} now={now} />
      </Card>
    </Section>
  );

  return (
    <Page
      title={t('towards', { direction })}
      subtitle={[formatLineName(line), missionCode].filter(Boolean).join(' · ')}
      titleLeading={<LineBadge line={line} />}
      backLabel={tCommon('back')}
      action={
        <IconButton
          icon="information-outline"
          label={t('seeLine')}
          onPress={() => router.push(`/lines/${line.id}`)}
        />
      }
      banner={
        query.isError ? (
          <StaleDataBanner query={query} />
        ) : (
          <StaleFeedBanner status={detail} now={now} />
        )
      }
      footer={isUpcoming && <DepartureBell departure={departure} variant="button" />}
    >
      <Card>
        <DepartureSummary departure={departure} timing={timing} />
        <Divider />
        <DataStatusLine status={detail} query={query} now={now} />
      </Card>
      <LineDisruptionBanner lineId={line.id} />
      {isMissed && nextDeparture}
      <Section title={t('calls')}>
        <CallTimeline detail={detail} />
      </Section>
      {!isMissed && nextDeparture}
    </Page>
  );
}

export function DepartureScreen(): ReactElement {
  const t = useDepartureStrings();
  const tCommon = useCommonStrings();
  const { departureKey } = useLocalSearchParams<{ departureKey: string }>();
  const query = useDeparture(departureKey);
  const isUnknown = hasErrorCode(query.error, 'NOT_FOUND');
  if (query.data && !isUnknown) {
    return <DeparturePage query={query} detail={query.data} />;
  }
  return (
    <Page title={t('departureTitle')} backLabel={tCommon('back')} isPadded={false}>
      {isUnknown ? (
        <EmptyState
          mood="sad"
          title={t('unknownDepartureTitle')}
          action={{ label: t('seeNearby'), onPress: () => router.dismissTo('/nearby') }}
        />
      ) : (
        <QueryView query={query} errorTitle={t('unavailable')}>
          {() => null}
        </QueryView>
      )}
    </Page>
  );
}
