import { Argument, Command } from 'commander';
import { eq } from 'drizzle-orm';

import { runCommand } from '../../common/run-command.js';
import { USER_ROLES, type UserRow, users } from '../../db/schema/users.js';
import { getUserByEmailArgument } from '../users/email-argument.js';

export const setRoleCommand = new Command('set-role')
  .description('grant or revoke the moderator role')
  .argument('<email>', 'email address of the account')
  .addArgument(new Argument('<role>', 'the new role').choices(USER_ROLES))
  .action((email: string, role: UserRow['role']) =>
    runCommand(async (context) => {
      const user = await getUserByEmailArgument(context, email);
      await context.db.update(users).set({ role }).where(eq(users.id, user.id));
      console.log(`role is now ${role} for ${user.email}.`);
    }),
  );
