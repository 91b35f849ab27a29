import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/ui/drawings/mascot';
import { PREMIUM_MASCOT_IDS } from '@/ui/drawings/mascot-ids';
import { Icon } from '@/ui/icon';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { colors, radii, spacing, toneColors } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';

// Four of them fit a 320-point screen.
const MASCOT_SIZE = 76;
const MASCOT_OVERLAP = 5;

interface PremiumHeroProps {
  state: 'offer' | 'limit' | 'subscribed';
}

export function PremiumHero({ state }: PremiumHeroProps): ReactElement {
  const t = usePaywallStrings();
  const mood = state === 'subscribed' ? 'celebrating' : 'happy';
  return (
    <View style={styles.hero}>
      <View style={styles.mascots}>
        {PREMIUM_MASCOT_IDS.map((id) => (
          <View key={id} style={styles.mascot}>
            <Mascot id={id} mood={mood} size={MASCOT_SIZE} />
          </View>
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
  mascot: { marginHorizontal: -MASCOT_OVERLAP },
});
