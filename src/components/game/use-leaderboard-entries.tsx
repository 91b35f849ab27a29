import { router } from 'expo-router';

import type { Leaderboards } from '@/api/game';
import { useMe } from '@/api/me';
import { PackEmblem } from '@/components/packs/pack-emblem';
import { Mascot, MascotAvatar } from '@/ui/drawings/mascot';

import type { LeaderboardEntry } from './podium';
import { useRankingStrings } from './rankings.i18n';
import { useGameLabels } from './use-game-labels';

export const LEADERBOARD_KINDS = ['packs', 'users'] as const;
export type LeaderboardKind = (typeof LEADERBOARD_KINDS)[number];

/** Returns the first `entryCount` entries, then the rider's own if it ranks lower. */
export function useLeaderboardEntries(
  { users, packs, myRank }: Leaderboards,
  kind: LeaderboardKind,
  entryCount: number,
): LeaderboardEntry[] {
  const t = useRankingStrings();
  const { formatCrowns } = useGameLabels();
  const me = useMe().data;
  const isMeUnlisted = me !== undefined && myRank !== null && !users.some(({ id }) => id === me.id);
  const players = isMeUnlisted ? [...users, { ...me, rank: myRank }] : users;

  const entries: Omit<LeaderboardEntry, 'accessibilityLabel'>[] =
    kind === 'users'
      ? players.map(({ id, rank, displayName, crownsMonth, mascotId }) => ({
          id,
          rank,
          name: displayName,
          crowns: crownsMonth,
          ownerLabel: id === me?.id ? t('you') : undefined,
          renderPicture: (isOnPodium) =>
            isOnPodium ? (
              <Mascot id={mascotId} mood={rank === 1 ? 'celebrating' : 'happy'} size={64} />
            ) : (
              <MascotAvatar id={mascotId} size={36} />
            ),
        }))
      : packs.map(({ id, rank, name, crownsMonth }) => ({
          id,
          rank,
          name,
          crowns: crownsMonth,
          ownerLabel: id === me?.packId ? t('yourPack') : undefined,
          renderPicture: (isOnPodium) => <PackEmblem name={name} size={isOnPodium ? 56 : 36} />,
          onPress: () => router.push(`/packs/${id}`),
        }));

  return entries
    .filter(({ ownerLabel }, index) => index < entryCount || ownerLabel !== undefined)
    .map((entry) => {
      const { rank, name, crowns, ownerLabel } = entry;
      const parts = [t('rank', { rank }), name, formatCrowns(crowns), ownerLabel];
      return { ...entry, accessibilityLabel: parts.filter(Boolean).join(', ') };
    });
}
