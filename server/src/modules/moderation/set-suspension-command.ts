import { Argument, Command } from 'commander';
import { eq } from 'drizzle-orm';

import { runCommand } from '../../common/run-command.js';
import { moderationActions } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { getUserByEmailArgument } from '../users/email-argument.js';

export const setSuspensionCommand = new Command('set-suspension')
  .description('suspend or reinstate an account')
  .argument('<email>', 'email address of the account')
  .addArgument(
    new Argument('<isSuspended>', 'true suspends, false reinstates').choices(['true', 'false']),
  )
  .action((email: string, isSuspended: string) =>
    runCommand(async (context) => {
      const user = await getUserByEmailArgument(context, email);
      const createdAt = context.clock.getNow();
      const suspendedAt = isSuspended === 'true' ? createdAt : null;
      const action = suspendedAt ? 'suspend' : 'reinstate';
      await runTransaction(context.db, async (tx) => {
        await tx.update(users).set({ suspendedAt }).where(eq(users.id, user.id));
        await tx.insert(moderationActions).values({ action, authorId: user.id, createdAt });
      });
      console.log(`isSuspended is now ${isSuspended} for ${user.email}.`);
    }),
  );
