export const MAX_STAKE_FLEEZ = 500;
export const DAILY_BONUS_FLEEZ = 100;
export const CANDIDATE_COUNT = 5;
export const RECENT_DAY_COUNT = 7;
export const HALL_OF_SHAME_SIZE = 5;

export interface LineScore {
  lineId: string;
  score: number;
  reporterCount: number;
  firstReceivedAt: Date;
}

/** Orders lines from the most troubled. Only lines named by the same report reach the id. */
export function compareLineScores(left: LineScore, right: LineScore): number {
  return (
    right.score - left.score ||
    right.reporterCount - left.reporterCount ||
    left.firstReceivedAt.getTime() - right.firstReceivedAt.getTime() ||
    (left.lineId < right.lineId ? -1 : 1)
  );
}

/** Adds up the scores of each line, and returns one score a line, the most troubled first. */
export function sumLineScores(lineScores: LineScore[]): LineScore[] {
  const totals = new Map<string, LineScore>();
  for (const lineScore of lineScores) {
    const total = totals.get(lineScore.lineId);
    totals.set(lineScore.lineId, total ? addLineScores(total, lineScore) : lineScore);
  }
  return [...totals.values()].sort(compareLineScores);
}

function addLineScores(left: LineScore, right: LineScore): LineScore {
  return {
    lineId: left.lineId,
    score: left.score + right.score,
    reporterCount: left.reporterCount + right.reporterCount,
    firstReceivedAt:
      left.firstReceivedAt < right.firstReceivedAt ? left.firstReceivedAt : right.firstReceivedAt,
  };
}
