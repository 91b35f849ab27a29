import { useState } from 'react';

import type { Candidate, Game, Prediction } from '@/api/game';
import { useMe } from '@/api/me';
import { useNow } from '@/hooks/use-now';
import { playSelectionHaptic } from '@/ui/haptics';

export type GameDay = 'today' | 'tomorrow';

export interface StakeSelection {
  day: GameDay;
  prediction: Prediction;
  maxAmount: number;
  /** Whether the prediction is open and has no stake by the rider. */
  isPlayable: boolean;
  candidate: Candidate | undefined;
  selectDay: (day: GameDay) => void;
  selectLine: (lineId: string) => void;
  clearLine: () => void;
}

/** A rider with a stake in play follows it; anyone else sees the day that can be played. */
function getDefaultDay({ todayPrediction }: Game): GameDay {
  return todayPrediction.myStake?.outcome === 'pending' ? 'today' : 'tomorrow';
}

export function useStakeSelection(game: Game | undefined): StakeSelection | undefined {
  const now = useNow();
  const fleezBalance = useMe().data?.fleezBalance;
  const [chosenDay, setChosenDay] = useState<GameDay>();
  const [choice, setChoice] = useState<{ predictionId: string; lineId: string }>();
  if (game === undefined) {
    return undefined;
  }

  const { todayPrediction, tomorrowPrediction, maxStakeFleez } = game;
  const isTomorrow = (chosenDay ?? getDefaultDay(game)) === 'tomorrow';
  const prediction = isTomorrow && tomorrowPrediction ? tomorrowPrediction : todayPrediction;
  const maxAmount = Math.min(maxStakeFleez, fleezBalance ?? maxStakeFleez);
  const isPlayable =
    prediction.status === 'open' &&
    prediction.myStake === null &&
    now < new Date(prediction.closesAt);
  const hasChoice = isPlayable && maxAmount > 0 && choice?.predictionId === prediction.id;
  return {
    day: prediction === todayPrediction ? 'today' : 'tomorrow',
    prediction,
    maxAmount,
    isPlayable,
    candidate: prediction.candidates.find(({ lineId }) => hasChoice && lineId === choice.lineId),
    selectDay: setChosenDay,
    selectLine: (lineId) => {
      playSelectionHaptic();
      setChoice({ predictionId: prediction.id, lineId });
    },
    clearLine: () => setChoice(undefined),
  };
}
