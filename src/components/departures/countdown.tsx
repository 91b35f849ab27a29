import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import type { DepartureTiming } from './departure-timing';
import { useDepartureStrings } from './departures.i18n';

const MAX_FONT_SCALE = 1.4;

interface CountdownProps {
  departure: Departure;
  timing: DepartureTiming;
  variant: 'figure' | 'hero';
}

/** The minutes left, or the time of day for a later departure, with the live mark. */
export function Countdown({ departure, timing, variant }: CountdownProps): ReactElement {
  const t = useDepartureStrings();
  const { minutesLeft, isLive, isCatchable } = timing;
  const color = isCatchable === false ? 'textMuted' : 'text';
  const minutes = minutesLeft === 0 ? '<1' : minutesLeft;
  return (
    <View style={styles.countdown}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
        {minutes ?? formatTimeOfDay(departure.expectedAt)}
      </Text>
      <View style={styles.suffix}>
        <View>{isLive && <Icon name="rss" size={13} color={colors.success} />}</View>
        {minutes !== null && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('minuteUnit')}
          </Text>
        )}
      </View>
    </View>
  );
}

interface CallTimeProps {
  call: Pick<Departure, 'scheduledAt' | 'expectedAt' | 'delayMin' | 'cancelled'>;
  variant: 'caption' | 'body';
}

/** The expected time of day. A scheduled time that no longer holds is struck through beside it. */
export function CallTime({ call, variant }: CallTimeProps): ReactElement {
  const { scheduledAt, expectedAt, delayMin, cancelled } = call;
  const textProps = { variant, isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const changedColor = delayMin > 0 ? 'warning' : 'info';
  return (
    <View style={styles.times}>
      {(cancelled || delayMin !== 0) && (
        <Text {...textProps} color="textMuted" style={styles.struck}>
          {formatTimeOfDay(scheduledAt)}
        </Text>
      )}
      {!cancelled && (
        <Text {...textProps} color={delayMin === 0 ? 'textMuted' : changedColor}>
          {formatTimeOfDay(expectedAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', gap: 3 },
  suffix: { justifyContent: 'space-between', paddingBottom: spacing.xxs },
  times: { flexDirection: 'row', gap: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
});
