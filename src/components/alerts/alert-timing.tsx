import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '@/api/alerts';
import { useFormatters } from '@/hooks/use-formatters';
import { formatTimeOfDay } from '@/lib/paris-time';
import { LiveDot } from '@/ui/live-dot';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, radii, spacing, toneColors } from '@/ui/tokens';

import { useAlertStrings } from './alerts.i18n';
import { describeAlert, getAlertPhase } from './describe-alert';

interface AlertTimingProps {
  alert: Alert;
  now: Date;
}

function Countdown({ alert, now }: AlertTimingProps): ReactElement {
  const t = useAlertStrings();
  const { formatDuration } = useFormatters();
  const formatTimeUntil = (instant: string): string =>
    formatDuration(differenceInMinutes(instant, now, { roundingMethod: 'ceil' }));

  if (getAlertPhase(alert, now) === 'leaveNow') {
    return (
      <View accessible style={[styles.countdown, styles.leaveNow]}>
        <Text variant="display" color="success">
          {t('leaveNow')}
        </Text>
        <Text variant="headline" isTabular>
          {t('departsIn', { duration: formatTimeUntil(alert.departure.expectedAt) })}
        </Text>
      </View>
    );
  }
  return (
    <View accessible style={styles.countdown}>
      <Text variant="label" color="textMuted">
        {t('leaveAtLabel')}
      </Text>
      <View style={styles.leaveTime}>
        <Text variant="hero" isTabular>
          {formatTimeOfDay(alert.notifyAt)}
        </Text>
        <Text variant="title" color="textSecondary" isTabular>
          {t('leaveIn', { duration: formatTimeUntil(alert.notifyAt) })}
        </Text>
      </View>
    </View>
  );
}

/** When to leave for an upcoming departure, and how old that information is. */
export function AlertTiming({ alert, now }: AlertTimingProps): ReactElement {
  const t = useAlertStrings();
  const { expectedAt, scheduledAt, delayMin, liveUntil } = alert.departure;
  const texts = describeAlert(alert, t);
  const isLive = liveUntil !== null && now < new Date(liveUntil);
  const isStale = liveUntil !== null && !isLive;

  return (
    <>
      <Countdown alert={alert} now={now} />
      <View style={styles.facts}>
        <Text variant="label" isTabular>
          {t('departsAt', { time: formatTimeOfDay(expectedAt) })}
        </Text>
        {delayMin !== 0 && (
          <>
            <Text aria-hidden color="textMuted" isTabular style={styles.scheduledTime}>
              {formatTimeOfDay(scheduledAt)}
            </Text>
            <Tag label={texts.delay} tone="warning" />
          </>
        )}
        <Tag label={t('walk', { count: alert.walkMin })} icon="walk" />
      </View>
      <View style={styles.facts}>
        {isLive && <LiveDot />}
        <Text variant="caption" color={isStale ? 'warning' : 'textMuted'} style={styles.dataAge}>
          {isStale ? texts.stale : texts.updated}
          {delayMin !== 0 && alert.status === 'scheduled' && ` · ${t('shifted')}`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.sunken },
  leaveNow: { backgroundColor: toneColors.success.background },
  leaveTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  scheduledTime: { textDecorationLine: 'line-through' },
  dataAge: { flex: 1 },
});
