import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot } from '@/ui/drawings/mascot';
import { PREMIUM_MASCOT_IDS } from '@/ui/drawings/mascot-ids';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';

const MAX_MASCOT_SIZE = 96;
const STATION_SIZE = 18;
const TRACK_WIDTH = 6;
/** The page's gutter and the row's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.sm);

interface PremiumHeroProps {
  state: 'offer' | 'limit' | 'subscribed';
}

/** Draws each premium mascot above a station of a gold line. */
export function PremiumHero({ state }: PremiumHeroProps): ReactElement {
  const t = usePaywallStrings();
  const { width } = useWindowDimensions();
  const mascotSize = Math.min(
    (width - HORIZONTAL_INSET) / PREMIUM_MASCOT_IDS.length,
    MAX_MASCOT_SIZE,
  );
  const mood = state === 'subscribed' ? 'celebrating' : 'happy';
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.line}>
        <View style={styles.track} />
        {PREMIUM_MASCOT_IDS.map((id) => (
          <View key={id} style={styles.stop}>
            <Mascot id={id} mood={mood} size={mascotSize} />
            <View style={styles.station} />
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="figure" align="center">
          {t(`${state}.title`)}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t(`${state}.message`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.mapLand,
  },
  line: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: (STATION_SIZE - TRACK_WIDTH) / 2,
    height: TRACK_WIDTH,
    backgroundColor: colors.gold,
  },
  stop: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  station: {
    width: STATION_SIZE,
    height: STATION_SIZE,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.gold,
    backgroundColor: colors.mapLand,
  },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
