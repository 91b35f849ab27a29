import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/ui/color';
import { Crown } from '@/ui/drawings/crown';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CrownCount } from './crown-count';

export const PODIUM_SIZE = 3;

const STEPS = [
  { height: 76, color: colors.gold },
  { height: 56, color: '#c9d1dc' },
  { height: 42, color: '#e0a071' },
] as const;
/** Left, centre, right. */
const COLUMN_ENTRY_INDEXES = [1, 0, 2];

export interface LeaderboardEntry {
  id: string;
  rank: number;
  name: string;
  crowns: number;
  /** "Vous" or "Votre meute", on the rider's own entry. */
  ownerLabel: string | undefined;
  accessibilityLabel: string;
  renderPicture: (isOnPodium: boolean) => ReactNode;
  onPress?: () => void;
}

function PodiumColumn({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const { rank, name, crowns, ownerLabel, accessibilityLabel, onPress } = entry;
  const { height, color } = STEPS[rank - 1] ?? STEPS[2];
  const content = (
    <>
      {rank === 1 && <Crown size={30} />}
      {entry.renderPicture(true)}
      <Text variant="captionStrong" align="center" numberOfLines={2}>
        {name}
      </Text>
      <CrownCount crowns={crowns} variant="label" />
      <View
        style={[
          styles.step,
          { minHeight: height, borderColor: color, backgroundColor: withAlpha(color, 0.14) },
        ]}
      >
        <Text variant="figure" isTabular style={{ color }}>
          {rank}
        </Text>
        {ownerLabel !== undefined && (
          <Text variant="captionStrong" align="center">
            {ownerLabel}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.column}>
      {content}
    </View>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactElement {
  return (
    <View style={styles.podium}>
      {COLUMN_ENTRY_INDEXES.map((index) => {
        const entry = entries[index];
        return entry ? (
          <PodiumColumn key={index} entry={entry} />
        ) : (
          <View key={index} style={styles.column}>
            <View style={[styles.step, styles.vacantStep, { minHeight: STEPS[index]?.height }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopWidth: 3,
    borderTopLeftRadius: radii.xs,
    borderTopRightRadius: radii.xs,
  },
  vacantStep: { borderColor: colors.border, backgroundColor: colors.borderSoft },
});
