import { computeSha256 } from '../../src/common/hash.js';
import type { CandidateRow, StakeRow } from '../../src/db/schema/game.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { RECENT_DAY_COUNT } from '../../src/modules/game/game-rules.js';
import { sumPoolFleez } from '../../src/modules/game/prediction-candidates.js';
import {
  buildPredictionId,
  selectCandidateLineIds,
} from '../../src/modules/game/prediction-creation.js';
import type { Timetable } from '../../src/modules/timetables/timetable.js';

const STAKE_AMOUNTS = [10, 20, 25, 50, 75, 100, 150];
const MAX_LINE_SCORE = 7;

export interface DemoDate {
  date: string;
  opensAt: Date;
  isSettled: boolean;
}

export interface DemoDay extends DemoDate {
  id: string;
  timetable: Timetable;
  /** Indexed like `timetable.lines`. */
  lineScores: number[];
  winningLineId: string | null;
  candidates: CandidateRow[];
  stakes: StakeRow[];
}

/** Returns an integer from 0 to `limit` exclusive that depends only on `key`. */
export function pickInteger(key: string, limit: number): number {
  return Number.parseInt(computeSha256(key).slice(0, 8), 16) % limit;
}

/** Returns the lines with their total over `days`, the highest first. */
export function rankLines(
  { lines }: Timetable,
  days: Pick<DemoDay, 'lineScores'>[],
): { lineId: string; score: number }[] {
  return lines
    .map(({ id }, index) => ({
      lineId: id,
      score: days.reduce((total, day) => total + day.lineScores[index], 0),
    }))
    .sort((first, second) => second.score - first.score);
}

function pickLineScores({ lines }: Timetable, date: string): number[] {
  return lines.map(({ id }) => {
    const monthLimit = 2 + pickInteger(`${id}/${date.slice(0, 7)}`, MAX_LINE_SCORE);
    return pickInteger(`${id}/${date}`, monthLimit);
  });
}

function simulateDay(
  timetable: Timetable,
  demoDate: DemoDate,
  recentDays: DemoDay[],
  players: UserRow[],
): DemoDay {
  const { date, opensAt, isSettled } = demoDate;
  const id = buildPredictionId(timetable.networkId, date);
  const recentScores = rankLines(timetable, recentDays);
  const lineIds = selectCandidateLineIds(timetable, recentScores);
  const lineScores = pickLineScores(timetable, date);
  const standings = rankLines(timetable, [{ lineScores }]);
  const leader = standings.find(({ lineId, score }) => score > 0 && lineIds.includes(lineId));
  const winningLineId = isSettled ? (leader?.lineId ?? null) : null;

  const stakes: StakeRow[] = players.map((player) => ({
    id: `${id}-${player.id.slice(0, 18)}`,
    predictionId: id,
    userId: player.id,
    packId: player.packId,
    lineId: lineIds[pickInteger(`${id}/${player.email}/line`, 7) % lineIds.length],
    amount: STAKE_AMOUNTS[pickInteger(`${id}/${player.email}/amount`, STAKE_AMOUNTS.length)],
    payoutCrowns: null,
    createdAt: opensAt,
  }));
  const candidates = lineIds.map((lineId, displayIndex) => {
    const lineStakes = stakes.filter((stake) => stake.lineId === lineId);
    const findScore = (scores: typeof standings): number =>
      scores.find((entry) => entry.lineId === lineId)?.score ?? 0;
    return {
      predictionId: id,
      lineId,
      displayIndex,
      recentScore: findScore(recentScores),
      recentWinCount: recentDays.filter((day) => day.winningLineId === lineId).length,
      poolFleez: lineStakes.reduce((total, stake) => total + stake.amount, 0),
      stakeCount: lineStakes.length,
      finalScore: isSettled ? findScore(standings) : null,
    };
  });
  const winner = candidates.find(({ lineId }) => lineId === winningLineId);
  for (const stake of isSettled ? stakes : []) {
    stake.payoutCrowns =
      stake.lineId === winner?.lineId
        ? Math.floor((stake.amount * sumPoolFleez(candidates)) / winner.poolFleez)
        : 0;
  }
  return { ...demoDate, id, timetable, lineScores, winningLineId, candidates, stakes };
}

/** Plays the days in memory: hundreds of real settlements would add seconds to each first start. */
export function simulateDays(
  timetable: Timetable,
  demoDates: DemoDate[],
  listPlayers: (demoDate: DemoDate) => UserRow[],
): DemoDay[] {
  const days: DemoDay[] = [];
  for (const demoDate of demoDates) {
    const recentDays = days.filter((day) => day.isSettled).slice(-RECENT_DAY_COUNT);
    days.push(simulateDay(timetable, demoDate, recentDays, listPlayers(demoDate)));
  }
  return days;
}
