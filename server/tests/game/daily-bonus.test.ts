import { describe, expect, it } from 'vitest';

import { type ApiClient, runConcurrently } from '../support/api-client.js';
import { getMe, listEarnedBadgeCodes } from '../support/game.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function claimBonusAt(user: ApiClient, now: string) {
  server.clock.setNow(now);
  return (await user.post('/game/daily-bonus')).body;
}

async function claimBonusOnJanuaryDays(user: ApiClient, days: number[]) {
  for (const day of days) {
    await claimBonusAt(user, `2027-01-${day}T12:00+01:00`);
  }
}

describe('POST /game/daily-bonus', () => {
  it.each([
    ['2027-01-12T23:59:59.999+01:00', 0, 1000, 1],
    ['2027-01-13T00:00:00.000+01:00', 100, 1100, 2],
    ['2027-01-20T12:00:00.000+01:00', 100, 1100, 1],
  ])('at %s grants %i Fleez', async (now, grantedFleez, fleezBalance, streakDayCount) => {
    const user = await server.createUser();

    const bonus = await claimBonusAt(user, now);

    expect(bonus).toMatchObject({ grantedFleez, fleezBalance, streakDayCount });
  });

  it('grants one of 20 simultaneous claims', async () => {
    const user = await server.createUser();

    const bonuses = await runConcurrently(20, () => claimBonusAt(user, '2027-01-13T08:00+01:00'));

    expect(bonuses.filter(({ grantedFleez }) => grantedFleez > 0)).toHaveLength(1);
    expect((await getMe(user)).fleezBalance).toBe(1100);
  });

  it.each([
    [[13, 14, 15, 16, 17], []],
    [[13, 14, 15, 16, 17, 18], ['seven_day_streak']],
    [[13, 14, 15, 17, 18, 19], []],
    [[13, 14, 15, 16, 17, 18, 25], ['seven_day_streak']],
  ])('after a sign-up on the 12th and opens on %j, the badges are %j', async (days, codes) => {
    const user = await server.createUser();

    await claimBonusOnJanuaryDays(user, days);

    expect(await listEarnedBadgeCodes(user)).toEqual(codes);
  });
});
