import type { AppContext } from '../src/context.js';
import { seedTestLogins } from './test-logins.js';

export async function seedDatabase(context: AppContext): Promise<void> {
  await seedTestLogins(context);
}
