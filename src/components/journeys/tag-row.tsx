import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/ui/tag';
import { spacing } from '@/ui/tokens';

import type { TagContent } from './use-disruption-tags';

export function TagRow({ tags }: { tags: TagContent[] }): ReactElement | null {
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
