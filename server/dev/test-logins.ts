import { eq } from 'drizzle-orm';

import type { CoreContext } from '../src/context.js';
import { type UserRow, users } from '../src/db/schema/users.js';
import {
  findOrCreateUser,
  findUserByEmail,
  updateUser,
} from '../src/modules/users/user-service.js';

type TestLogin = Pick<UserRow, 'email' | 'displayName' | 'role' | 'isPremium'>;

export const TEST_LOGINS: TestLogin[] = [
  { email: 'rider@pepin.test', displayName: 'Strapontin', role: 'user', isPremium: false },
  { email: 'premium@pepin.test', displayName: 'Première Classe', role: 'user', isPremium: true },
  { email: 'moderator@pepin.test', displayName: 'Aiguilleur', role: 'moderator', isPremium: false },
];

/** Creates the user, if needed, as one who has completed the first sign-in. */
export async function createOnboardedUser(context: CoreContext, email: string): Promise<UserRow> {
  const user = await findOrCreateUser(context, email);
  return updateUser(context, user.id, { hasAcceptedTerms: true });
}

export async function seedTestLogins(context: CoreContext): Promise<void> {
  for (const login of TEST_LOGINS) {
    if (!(await findUserByEmail(context, login.email))) {
      const { id } = await createOnboardedUser(context, login.email);
      await context.db.update(users).set(login).where(eq(users.id, id));
    }
  }
}
