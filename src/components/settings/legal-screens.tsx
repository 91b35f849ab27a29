import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { useLegalStrings } from './legal.i18n';

const SECTIONS_BY_DOCUMENT = {
  terms: ['service', 'conduct', 'moderation', 'game', 'account'],
  privacy: ['stored', 'position', 'public', 'retention', 'processors', 'rights'],
  credits: ['timetables', 'addresses', 'map', 'artwork'],
} as const;

function LegalPage({ document }: { document: keyof typeof SECTIONS_BY_DOCUMENT }): ReactElement {
  const t = useLegalStrings();
  const tCommon = useCommonStrings();
  return (
    <Page title={t(document)} backLabel={tCommon('back')}>
      {SECTIONS_BY_DOCUMENT[document].map((section) => (
        <View key={section} style={styles.section}>
          <Text role="heading" variant="title">
            {t(`${section}.title`)}
          </Text>
          {t(`${section}.body`)
            .split('\n\n')
            .map((paragraph) => (
              <Text key={paragraph} variant="bodyLarge" color="textSecondary" selectable>
                {paragraph}
              </Text>
            ))}
        </View>
      ))}
    </Page>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalPage document="terms" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalPage document="privacy" />;
}

export function CreditsScreen(): ReactElement {
  return <LegalPage document="credits" />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
