import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAlerts } from '@/api/alerts';
import type { Alert } from '@/api/alerts';
import { useMe } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useServices } from '@/services/services-context';
import { useNow } from '@/stores/server-clock-store';
import { useSession } from '@/stores/session-store';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { radii, spacing } from '@/ui/tokens';

import { AlertCard } from './alert-card';
import { useAlertStrings } from './alerts.i18n';
import { isUpcomingAlert } from './describe-alert';
import { NotificationBanner } from './notification-banner';
import { synchronizeAlerts } from './synchronize-alerts';

const CARD_HEIGHT = 220;

function AlertList({ alerts, freeLimit }: { alerts: Alert[]; freeLimit: number }): ReactElement {
  const t = useAlertStrings();
  const now = useNow();
  const me = useMe().data;
  const upcomingAlerts = alerts.filter((alert) => isUpcomingAlert(alert, now));
  const finishedAlerts = alerts.filter((alert) => !isUpcomingAlert(alert, now));
  const scheduledCount = alerts.filter(({ status }) => status === 'scheduled').length;
  const renderCard = (alert: Alert): ReactElement => (
    <AlertCard key={alert.id} alert={alert} now={now} />
  );

  if (alerts.length === 0) {
    return (
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message')}
        mascotId={me?.mascotId}
        mood="sleepy"
        action={{ label: t('empty.action'), onPress: () => router.dismissTo('/nearby') }}
      />
    );
  }
  return (
    <>
      {upcomingAlerts.length > 0 && (
        <View style={styles.cards}>
          <NotificationBanner />
          {upcomingAlerts.map(renderCard)}
        </View>
      )}
      {finishedAlerts.length > 0 && (
        <Section title={t('finished')}>{finishedAlerts.map(renderCard)}</Section>
      )}
      {me?.isPremium === false && (
        <ListGroup>
          <ListRow
            icon="star-four-points"
            title={t('goPremium')}
            subtitle={t('quota', { count: scheduledCount, limit: freeLimit })}
            onPress={() => router.push('/paywall')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const t = useAlertStrings();
  const tCommon = useCommonStrings();
  const services = useServices();
  const isSignedIn = useSession() !== null;
  const { data, error, isFetching, dataUpdatedAt } = useAlerts();
  const refresh = useMutation({ mutationFn: () => synchronizeAlerts(services) });

  useEffect(() => {
    void synchronizeAlerts(services);
  }, [services]);

  return (
    <Page
      title={t('title')}
      backLabel={tCommon('back')}
      onRefresh={() => refresh.mutate()}
      isRefreshing={refresh.isPending}
    >
      {isSignedIn ? (
        <QueryView
          query={{
            data,
            error,
            isFetching,
            dataUpdatedAt,
            refetch: () => synchronizeAlerts(services),
          }}
          skeleton={
            <SkeletonGroup label={t('loading')} style={styles.cards}>
              <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
              <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
            </SkeletonGroup>
          }
        >
          {({ items, freeLimit }) => <AlertList alerts={items} freeLimit={freeLimit} />}
        </QueryView>
      ) : (
        <EmptyState
          title={t('signedOut.title')}
          message={t('signedOut.message')}
          action={{ label: t('signedOut.action'), onPress: () => router.push('/sign-in') }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
