import { Argument, Command } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { getUserByEmailArgument } from '../users/email-argument.js';
import { setPremium } from './premium-service.js';

export const setPremiumCommand = new Command('set-premium')
  .description('grant or revoke premium')
  .argument('<email>', 'email address of the account')
  .addArgument(new Argument('<isPremium>', 'true grants, false revokes').choices(['true', 'false']))
  .action((email: string, isPremium: string) =>
    runCommand(async (context) => {
      const user = await getUserByEmailArgument(context, email);
      await setPremium(context.db, user.id, isPremium === 'true');
      console.log(`isPremium is now ${isPremium} for ${user.email}.`);
    }),
  );
