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

/** Highest score first. `lineId` decides only between lines that the same reports name. */
export function compareLineScores(first: LineScore, second: LineScore): number {
  return (
    second.score - first.score ||
    second.reporterCount - first.reporterCount ||
    first.firstReceivedAt.getTime() - second.firstReceivedAt.getTime() ||
    (first.lineId < second.lineId ? -1 : 1)
  );
}

/** Adds up the scores of each line, and returns one score a line, the highest first. */
export function sumLineScores(lineScores: LineScore[]): LineScore[] {
  const totals = new Map<string, LineScore>();
  for (const lineScore of lineScores) {
    const total = totals.get(lineScore.lineId);
    totals.set(lineScore.lineId, total ? addLineScores(total, lineScore) : lineScore);
  }
  return [...totals.values()].sort(compareLineScores);
}

function addLineScores(first: LineScore, second: LineScore): LineScore {
  return {
    lineId: first.lineId,
    score: first.score + second.score,
    reporterCount: first.reporterCount + second.reporterCount,
    firstReceivedAt:
      first.firstReceivedAt < second.firstReceivedAt
        ? first.firstReceivedAt
        : second.firstReceivedAt,
  };
}
