import { useEffect, useEffectEvent } from 'react';

import { refreshAchievements } from '@/api/badges';
import { refreshDailyBonus, refreshGame, useDailyBonus } from '@/api/game';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useNow } from '@/hooks/use-now';
import { formatParisDate } from '@/lib/paris-time';
import { showToast } from '@/ui/toast-store';

import { useGameStrings } from './game.i18n';

const DAY_CHECK_INTERVAL_MS = 60_000;

/** Claims the bonus on each signed-in open, and at midnight when the app is already open. */
export function DailyBonusWatcher(): null {
  const t = useGameStrings();
  const day = formatParisDate(useNow(DAY_CHECK_INTERVAL_MS), 'fr-FR', {});
  const bonus = useDailyBonus(useIsForeground()).data;

  const announceBonus = useEffectEvent((grantedFleez: number) => {
    showToast(t('dailyBonus', { value: grantedFleez }), 'success');
    void refreshGame();
    void refreshAchievements();
  });

  useEffect(() => {
    void refreshDailyBonus();
  }, [day]);

  useEffect(() => {
    if (bonus !== undefined && bonus.grantedFleez > 0) {
      announceBonus(bonus.grantedFleez);
    }
  }, [bonus]);

  return null;
}
