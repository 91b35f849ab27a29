import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '@/api/alerts';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { LineBadge } from '@/ui/line-badge';
import { ListRow } from '@/ui/list-row';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { AlertTiming } from './alert-timing';
import { useAlertStrings } from './alerts.i18n';
import { describeAlert, getAlertPhase, getDeparturePath, isUpcomingAlert } from './describe-alert';
import { useAlertActions, useIsAlertChanging } from './use-alert-actions';

interface AlertCardProps {
  alert: Alert;
  now: Date;
}

export function AlertCard({ alert, now }: AlertCardProps): ReactElement {
  const t = useAlertStrings();
  const { removeAlert, takeNextDeparture } = useAlertActions();
  const { departure, nextDeparture } = alert;
  const isRemoving = useIsAlertChanging(alert.departureKey);
  const isTakingNext = useIsAlertChanging(nextDeparture?.departureKey);
  const { summary, location } = describeAlert(alert, t);
  const isUpcoming = isUpcomingAlert(alert, now);
  const isCancelled = getAlertPhase(alert, now) === 'cancelled';

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<LineBadge line={departure.line} size="large" />}
        title={departure.direction}
        subtitle={location}
        accessibilityLabel={`${summary}, ${location}`}
        onPress={() => router.push(getDeparturePath(alert))}
        action={
          <IconButton
            icon="close"
            label={t(isUpcoming ? 'bell.remove' : 'remove', { departure: summary })}
            color={colors.textSecondary}
            isLoading={isRemoving}
            onPress={() => void removeAlert(alert)}
          />
        }
      />
      <View style={styles.body}>
        {isUpcoming ? (
          <AlertTiming alert={alert} now={now} />
        ) : (
          <View style={styles.outcome}>
            <Text
              variant="figure"
              color="textMuted"
              isTabular
              style={isCancelled && styles.cancelled}
            >
              {formatTimeOfDay(departure.expectedAt)}
            </Text>
            <Tag
              label={t(isCancelled ? 'cancelled' : 'departed')}
              tone={isCancelled ? 'danger' : 'neutral'}
            />
          </View>
        )}
        {nextDeparture !== null && (
          <Button
            label={t('takeNext', { time: formatTimeOfDay(nextDeparture.expectedAt) })}
            icon="bell-plus-outline"
            variant="secondary"
            isLoading={isTakingNext}
            onPress={() => void takeNextDeparture(alert)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  outcome: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  cancelled: { textDecorationLine: 'line-through' },
});
