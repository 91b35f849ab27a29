import type { AppContext } from '../src/context.js';
import { pollTransitFeed } from '../src/modules/realtime/poll-transit-feed.js';
import { seedDemoDiscussions } from './demo/demo-discussions.js';
import { seedDemoFlags } from './demo/demo-flags.js';
import { seedDemoGame } from './demo/demo-game.js';
import { seedDemoReports } from './demo/demo-reports.js';
import { seedDemoRiders } from './demo/demo-riders.js';
import { seedSampleNetworks } from './sample-networks/seed-sample-networks.js';
import { seedTestLogins } from './test-logins.js';

export async function seedDatabase(context: AppContext): Promise<void> {
  await seedSampleNetworks(context);
  await pollTransitFeed(context);
  await seedTestLogins(context);
  if (process.env.SEED_DEMO !== 'false') {
    const riders = await seedDemoRiders(context);
    await seedDemoReports(context, riders);
    await seedDemoDiscussions(context, riders);
    await seedDemoFlags(context, riders);
    await seedDemoGame(context, riders);
  }
}
