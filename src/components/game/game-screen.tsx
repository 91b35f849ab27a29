import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { refreshGame, useGame } from '@/api/game';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { MyPackSection } from '@/components/packs/my-pack-section';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useSession } from '@/stores/session-store';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { TabPage } from '@/ui/page';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { radii, spacing } from '@/ui/tokens';

import { useGameStrings } from './game.i18n';
import { HallOfShameSection } from './hall-of-shame-section';
import { LeaderboardSection } from './leaderboard-section';
import { PlayerCard } from './player-card';
import { PredictionSection } from './prediction-section';
import { StakeForm } from './stake-form';
import { useStakeSelection } from './use-stake-selection';

const REFRESH_INTERVAL_MS = 30_000;
const SKELETON_HEIGHTS = [60, 24, 72, 72, 72, 72, 72];

/** Refreshes periodically while the tab is visible, and at once when it becomes visible again. */
function useGameRefresh(): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const hasBeenHidden = useRef(false);
  useEffect(() => {
    if (!isVisible) {
      hasBeenHidden.current = true;
      return undefined;
    }
    if (hasBeenHidden.current) {
      void refreshGame();
    }
    const timer = setInterval(() => void refreshGame(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible]);
}

function PredictionSkeleton(): ReactElement {
  const tCommon = useCommonStrings();
  return (
    <SkeletonGroup label={tCommon('loading')} style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

function HeaderActions(): ReactElement {
  const t = useGameStrings();
  return (
    <View style={styles.actions}>
      {useSession() !== null && (
        <IconButton icon="history" label={t('pastStakes')} onPress={() => router.push('/stakes')} />
      )}
      <IconButton
        icon="help-circle-outline"
        label={t('rules')}
        onPress={() => router.push('/sheets/game-rules')}
      />
    </View>
  );
}

export function GameScreen(): ReactElement {
  const t = useGameStrings();
  const query = useGame();
  const selection = useStakeSelection(query.data);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useGameRefresh();

  async function refreshOnPull(): Promise<void> {
    setIsRefreshing(true);
    await refreshGame();
    setIsRefreshing(false);
  }

  return (
    <TabPage
      title={t('title')}
      action={<HeaderActions />}
      onRefresh={() => void refreshOnPull()}
      isRefreshing={isRefreshing}
      footer={
        selection?.candidate && (
          <StakeForm
            prediction={selection.prediction}
            candidate={selection.candidate}
            maxAmount={selection.maxAmount}
            onClose={selection.clearLine}
          />
        )
      }
    >
      <View style={styles.play}>
        <PlayerCard />
        {hasErrorCode(query.error, 'NETWORK_UNAVAILABLE') ? (
          <EmptyState title={t('unavailable')} message={t('unavailableHint')} mood="sleepy" />
        ) : (
          <QueryView query={query} skeleton={<PredictionSkeleton />}>
            {(game) => selection && <PredictionSection game={game} selection={selection} />}
          </QueryView>
        )}
      </View>
      {query.data && (
        <>
          <MyPackSection />
          <LeaderboardSection />
          <HallOfShameSection />
        </>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  play: { gap: spacing.lg, marginTop: -spacing.sm },
  skeleton: { gap: spacing.sm },
});
