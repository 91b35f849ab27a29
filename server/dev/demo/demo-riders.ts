import { eq } from 'drizzle-orm';

import type { CoreContext } from '../../src/context.js';
import { type UserRow, users } from '../../src/db/schema/users.js';
import { FREE_MASCOT_IDS } from '../../src/modules/users/mascots.js';
import { findUserByEmail } from '../../src/modules/users/user-service.js';
import { createOnboardedUser } from '../test-logins.js';

const DEMO_RIDER_NAMES = [
  'Quai Numéro Deux',
  'Dernier Wagon',
  'Correspondance',
  'Terminus Café',
  'Heure de Pointe',
  'Ticket Perdu',
  'Place Assise',
  'Petit Tramway',
  'Sortie Nord',
  'Barre du Milieu',
  'Premier Métro',
  'Escalier Roulant',
];

/** Returns the authors of the demo activity, and creates those that are missing. */
export async function seedDemoRiders(context: CoreContext): Promise<UserRow[]> {
  const riders: UserRow[] = [];
  for (const [index, displayName] of DEMO_RIDER_NAMES.entries()) {
    const email = `demo-rider-${index + 1}@pepin.test`;
    const user =
      (await findUserByEmail(context, email)) ?? (await createOnboardedUser(context, email));
    const profile = { displayName, mascotId: FREE_MASCOT_IDS[index % FREE_MASCOT_IDS.length] };
    await context.db.update(users).set(profile).where(eq(users.id, user.id));
    riders.push({ ...user, ...profile });
  }
  return riders;
}
