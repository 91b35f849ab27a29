import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NetworkId } from '@/api/schemas';
import { setLanguage, useLanguage } from '@/stores/preferences-store';
import { Chip } from '@/ui/chip';
import { Mascot } from '@/ui/drawings/mascot';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { NetworkList } from './network-list';
import { useOnboardingStrings } from './onboarding.i18n';

interface NetworkStepProps {
  onChoose: (networkId: NetworkId) => void;
}

export function NetworkStep({ onChoose }: NetworkStepProps): ReactElement {
  const t = useOnboardingStrings();
  const otherLanguage = useLanguage() === 'fr' ? 'en' : 'fr';
  return (
    <Page>
      <View style={styles.introduction}>
        <View style={styles.topRow}>
          <Mascot id="pigeon" size={104} />
          <Chip
            icon="translate"
            label={t('otherLanguage')}
            onPress={() => setLanguage(otherLanguage)}
          />
        </View>
        <Text variant="display" role="heading">
          {t('welcome')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {t('pitch')}
        </Text>
      </View>
      <Section title={t('chooseNetwork')}>
        <NetworkList onChoose={onChoose} />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
