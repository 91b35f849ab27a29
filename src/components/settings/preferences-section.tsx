import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentNetwork } from '@/api/networks';
import { setLanguage, useLanguage } from '@/stores/preferences-store';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { spacing } from '@/ui/tokens';

import { useSettingsStrings } from './settings.i18n';

/** Each language is named in itself. */
const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
] as const;

export function PreferencesSection(): ReactElement {
  const t = useSettingsStrings();
  const network = useCurrentNetwork();
  const language = useLanguage();
  return (
    <View style={styles.preferences}>
      <ListGroup>
        <ListRow
          icon="subway-variant"
          title={t('network')}
          value={network?.name}
          onPress={() => router.push('/settings/network')}
        />
      </ListGroup>
      <Section title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  preferences: { gap: spacing.xl },
});
