import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useLegalStrings } from './legal.i18n';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** App stores require both links at sign-up and beside a subscription offer. */
export function LegalLinks(): ReactElement {
  const t = useLegalStrings();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => router.push(`/settings/${document}`)}
          style={styles.link}
        >
          <Text color="textSecondary" align="center" style={styles.label}>
            {t(document)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
