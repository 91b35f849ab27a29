import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useMapStrings } from './map.i18n';

export function SearchBar(): ReactElement {
  const t = useMapStrings();
  return (
    <Card
      variant="floating"
      accessibilityLabel={t('searchLabel')}
      onPress={() => router.push('/search')}
      style={styles.bar}
    >
      <Icon name="magnify" size={22} color={colors.textMuted} />
      <Text variant="bodyLarge" color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {t('search')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  placeholder: { flex: 1 },
});
