import { eq } from 'drizzle-orm';

import type { Executor } from '../../db/database.js';
import { type CandidateRow, predictionCandidates } from '../../db/schema/game.js';

export function listCandidates(executor: Executor, predictionId: string): Promise<CandidateRow[]> {
  return executor
    .select()
    .from(predictionCandidates)
    .where(eq(predictionCandidates.predictionId, predictionId))
    .orderBy(predictionCandidates.displayIndex);
}

export function sumPoolFleez(candidates: CandidateRow[]): number {
  return candidates.reduce((total, candidate) => total + candidate.poolFleez, 0);
}
