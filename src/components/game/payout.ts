import type { Candidate, Prediction } from '@/api/game';

/** The payout if the pools stay as they are. A stake that is not placed yet is added to them. */
export function estimatePayoutCrowns(
  { totalPoolFleez, myStake }: Pick<Prediction, 'totalPoolFleez' | 'myStake'>,
  { poolFleez }: Pick<Candidate, 'poolFleez'>,
  amount: number,
): number {
  const addedFleez = myStake === null ? amount : 0;
  return Math.floor((amount * (totalPoolFleez + addedFleez)) / (poolFleez + addedFleez));
}

/** Returns null unless `text` is an integer from 1 to `maxAmount`. */
export function parseStakeAmount(text: string, maxAmount: number): number | null {
  const amount = Number(text);
  return /^\d+$/.test(text) && amount >= 1 && amount <= maxAmount ? amount : null;
}
