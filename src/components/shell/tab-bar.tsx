import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInboxSummary } from '@/api/inbox';
import { useInboxStrings } from '@/components/inbox/inbox.i18n';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useShellStrings } from './shell.i18n';

const TABS = [
  { name: 'index', icon: 'map-outline', selectedIcon: 'map' },
  { name: 'nearby', icon: 'map-marker-radius-outline', selectedIcon: 'map-marker-radius' },
  { name: 'game', icon: 'crown-outline', selectedIcon: 'crown' },
  { name: 'profile', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const t = useShellStrings();
  const tInbox = useInboxStrings();
  const { unreadCount } = useInboxSummary();
  const hasUnread = tab.name === 'profile' && unreadCount > 0;
  const label = t(`tab.${tab.name}`);
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={hasUnread ? `${label}, ${tInbox('unreadCount', { count: unreadCount })}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={22} color={colors[color]} />
        {hasUnread && <View style={styles.unreadDot} />}
      </View>
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => {
            playSelectionHaptic();
            navigation.navigate(tab.name);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.borderSoft,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  icon: { paddingHorizontal: spacing.lg, paddingVertical: 3, borderRadius: radii.full },
  unreadDot: {
    position: 'absolute',
    top: 0,
    right: 11,
    width: 13,
    height: 13,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  selectedIcon: { backgroundColor: colors.border },
});
