import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { useFormatters } from '@/hooks/use-formatters';
import { Icon } from '@/ui/icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, MIN_TARGET_SIZE, radii, spacing, toneColors } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CallTime, Countdown } from './countdown';
import { DepartureBell } from './departure-bell';
import { DepartureTags } from './departure-tags';
import { getDepartureTiming } from './departure-timing';
import type { DepartureTiming } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';
import { MarkedLineBadge } from './marked-line-badge';
import { useDepartureLabels } from './use-departure-labels';
import type { LineDisruptions } from './use-line-disruptions';

const DETAIL_ICON_SIZE = 14;
const BADGE_COLUMN_WIDTH = 40;

interface DepartureRowProps {
  departure: Departure;
  now: Date;
  /** For a list that mixes stops. */
  hasStopName?: boolean;
  disruptions?: LineDisruptions;
}

interface RowPartProps extends Pick<DepartureRowProps, 'departure' | 'hasStopName'> {
  timing: DepartureTiming;
}

function RowDetails({ departure, timing, hasStopName }: RowPartProps): ReactElement {
  const t = useDepartureStrings();
  const { stopName, walkMin, airConditioned, cancelled } = departure;
  const walkColor = timing.isCatchable ? 'success' : 'textMuted';
  const walk = walkMin === 0 ? t('atStop') : `${walkMin} ${t('minuteUnit')}`;
  return (
    <View style={styles.details}>
      {walkMin !== null && !cancelled && (
        <View style={[styles.detail, styles.walk, timing.isCatchable && styles.catchable]}>
          <Icon name="walk" size={DETAIL_ICON_SIZE} color={colors[walkColor]} />
          <Text
            variant={timing.isCatchable ? 'captionStrong' : 'caption'}
            color={walkColor}
            style={styles.shrinking}
            isTabular
          >
            {walk} · {t(timing.isCatchable ? 'catchable' : 'notCatchable')}
          </Text>
        </View>
      )}
      {hasStopName && (
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinking}>
          {stopName}
        </Text>
      )}
      {airConditioned !== null && !cancelled && (
        <View style={styles.detail}>
          <Icon
            name={airConditioned ? 'snowflake' : 'snowflake-off'}
            size={DETAIL_ICON_SIZE}
            color={airConditioned ? colors.info : colors.textMuted}
          />
          {!hasStopName && walkMin === null && (
            <Text variant="caption" color="textMuted" style={styles.shrinking}>
              {t(airConditioned ? 'airConditioned' : 'notAirConditioned')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function RowTime({ departure, timing }: RowPartProps): ReactElement {
  const t = useDepartureStrings();
  const { formatDay } = useFormatters();
  return (
    <View style={styles.time}>
      {departure.cancelled ? (
        <Tag label={t('cancelled')} tone="danger" />
      ) : (
        <Countdown departure={departure} timing={timing} variant="figure" />
      )}
      {timing.minutesLeft === null && !departure.cancelled ? (
        <Text variant="caption" color="textMuted">
          {formatDay(departure.expectedAt)}
        </Text>
      ) : (
        <CallTime call={departure} variant="caption" />
      )}
    </View>
  );
}

/** It has its own horizontal padding, and opens the departure's remaining stops. */
export function DepartureRow({
  departure,
  now,
  hasStopName,
  disruptions,
}: DepartureRowProps): ReactElement {
  const { formatSummary } = useDepartureLabels();
  const timing = getDepartureTiming(departure, now);
  const { departureKey, direction, missionCode, cancelled } = departure;
  const isMuted = cancelled || timing.isCatchable === false;
  return (
    <View>
      <Touchable
        aria-label={formatSummary(departure, timing, disruptions)}
        feedback="highlight"
        onPress={() => router.push(`/departures/${departureKey}`)}
        style={styles.row}
      >
        <View style={styles.summary}>
          <View style={styles.badge}>
            <MarkedLineBadge line={departure.line} disruptions={disruptions} />
          </View>
          <View style={styles.body}>
            <Text
              variant={isMuted ? 'bodyLarge' : 'headline'}
              color={isMuted ? 'textMuted' : 'text'}
              numberOfLines={2}
            >
              {direction}
              {missionCode !== null && (
                <Text variant="captionStrong" color="textMuted">{`  ${missionCode}`}</Text>
              )}
            </Text>
            <RowDetails departure={departure} timing={timing} hasStopName={hasStopName} />
          </View>
          <RowTime departure={departure} timing={timing} />
        </View>
        <View style={styles.tags}>
          <DepartureTags departure={departure} />
        </View>
      </Touchable>
      <View style={styles.bell}>
        {!cancelled && <DepartureBell departure={departure} variant="icon" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingRight: MIN_TARGET_SIZE + spacing.xs,
  },
  badge: {
    minWidth: BADGE_COLUMN_WIDTH,
    alignItems: 'center',
    marginRight: spacing.xs,
    marginTop: spacing.xs,
  },
  // The tags run under the time and the bell, so that they fit on one line.
  tags: { paddingLeft: BADGE_COLUMN_WIDTH + spacing.md, paddingRight: spacing.md },
  walk: { paddingLeft: spacing.xxs, paddingRight: 6, paddingVertical: 1, borderRadius: radii.xs },
  catchable: { backgroundColor: toneColors.success.background },
  body: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
  },
  detail: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xxs },
  shrinking: { flexShrink: 1 },
  time: { alignItems: 'flex-end' },
  bell: { position: 'absolute', top: spacing.md, right: spacing.xxs },
});
