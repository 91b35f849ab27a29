import type { AppContext } from '../src/context.js';
import { seedSampleNetworks } from './sample-networks/seed-sample-networks.js';
import { seedTestLogins } from './test-logins.js';

export async function seedDatabase(context: AppContext): Promise<void> {
  await seedSampleNetworks(context);
  await seedTestLogins(context);
}
