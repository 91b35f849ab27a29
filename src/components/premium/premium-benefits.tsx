import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot } from '@/ui/drawings/mascot';
import { PREMIUM_MASCOT_IDS } from '@/ui/drawings/mascot-ids';
import { Icon } from '@/ui/icon';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { colors, radii, spacing, toneColors } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';

const GRID_MASCOT_SIZE = 112;
// Four of them fit a 320-point screen.
const ROW_MASCOT_SIZE = 64;
const MIN_GRID_WINDOW_HEIGHT = 760;

interface PremiumHeroProps {
  state: 'offer' | 'limit' | 'subscribed';
}

export function PremiumHero({ state }: PremiumHeroProps): ReactElement {
  const t = usePaywallStrings();
  const mood = state === 'subscribed' ? 'celebrating' : 'happy';
  const { height } = useWindowDimensions();
  // At the limit, the alerts to cancel need the room.
  const isGrid = state !== 'limit' && height >= MIN_GRID_WINDOW_HEIGHT;
  return (
    <View style={styles.hero}>
      <View style={[styles.mascots, isGrid && styles.grid]}>
        {PREMIUM_MASCOT_IDS.map((id) => (
          <Mascot key={id} id={id} mood={mood} size={isGrid ? GRID_MASCOT_SIZE : ROW_MASCOT_SIZE} />
        ))}
      </View>
      <Text role="heading" variant="figure" color="gold" align="center">
        {t(`${state}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`${state}.message`)}
      </Text>
    </View>
  );
}

export function PremiumBenefits(): ReactElement {
  const t = usePaywallStrings();
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="bell-ring" size={24} color={colors.gold} />}
        title={t('alertsTitle')}
        subtitle={t('alertsMessage')}
      />
      <ListRow
        leading={<Icon name="paw" size={24} color={colors.gold} />}
        title={t('mascotsTitle')}
        subtitle={t('mascotsMessage')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: toneColors.gold.background,
  },
  mascots: { flexDirection: 'row', justifyContent: 'center' },
  grid: { flexWrap: 'wrap', alignSelf: 'center', width: 2 * GRID_MASCOT_SIZE },
});
