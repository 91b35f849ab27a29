import { describe, expect, it } from 'vitest';

import { computeSha256 } from '../../src/common/hash.js';
import { useReportServer } from '../support/report-server.js';
import { createActiveUser, listUserColumns } from './active-user.js';

const { server } = useReportServer();

const EXPORT_KEY_BY_COLUMN = {
  'alerts.user_id': 'alerts',
  'badges.user_id': 'badges',
  'blocks.user_id': 'blocks',
  'comments.user_id': 'comments',
  'flags.user_id': 'flags',
  'moderation_actions.author_id': 'moderationActionsReceived',
  'moderation_actions.moderator_id': 'moderationActionsTaken',
  'monthly_winners.user_id': 'monthlyWins',
  'notifications.user_id': 'notifications',
  'reports.user_id': 'reports',
  'resolution_votes.user_id': 'resolutionVotes',
  'sessions.user_id': 'sessions',
  'stakes.user_id': 'stakes',
  'streaks.user_id': 'streak',
  'thanks.user_id': 'thanks',
};

/** A block is the blocker's data. */
const EXCLUDED_COLUMNS = ['blocks.blocked_user_id'];

describe('GET /me/export', () => {
  it('accounts for every column of the database that refers to a user', async () => {
    expect(await listUserColumns(server)).toEqual(
      [...Object.keys(EXPORT_KEY_BY_COLUMN), ...EXCLUDED_COLUMNS].sort(),
    );
  });

  it('has data from each of those columns', async () => {
    const { user } = await createActiveUser(server);

    const { body } = await user.get('/me/export');

    const exportKeys = Object.values(EXPORT_KEY_BY_COLUMN);
    expect(exportKeys.filter((key) => Object.keys(body[key]).length === 0)).toEqual([]);
  });

  it("has the user's email, positions and texts", async () => {
    const { user, suffix } = await createActiveUser(server);

    expect((await user.get('/me/export')).body).toMatchObject({
      user: { email: user.email },
      reports: [{ lat: 45.7578, lng: 4.832, note: `Lost ${suffix}` }],
      comments: [{ text: `Comment ${suffix}` }],
      stakes: [{ amount: 100 }],
    });
  });

  it("has nobody else's id, email, name or text, and no token", async () => {
    const { user, otherUser } = await createActiveUser(server);

    const json = JSON.stringify((await user.get('/me/export')).body);

    const values = [otherUser.id, otherUser.email, 'Other ', user.token, computeSha256(user.token)];
    expect(values.filter((value) => json.includes(value))).toEqual([]);
  });
});
