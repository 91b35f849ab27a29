import { Argument, Command } from 'commander';

import { OperatorError } from '../../common/operator-error.js';
import { runCommand } from '../../common/run-command.js';
import { EmailSchema } from '../users/user-schemas.js';
import { findUserByEmail } from '../users/user-service.js';
import { setPremium } from './premium-service.js';

export const setPremiumCommand = new Command('set-premium')
  .description('grant or revoke premium')
  .argument('<email>', 'email address of the account')
  .addArgument(new Argument('<isPremium>', 'true grants, false revokes').choices(['true', 'false']))
  .action((email: string, isPremium: string) =>
    runCommand(async (context) => {
      const normalizedEmail = EmailSchema.safeParse(email).data;
      const user = normalizedEmail && (await findUserByEmail(context, normalizedEmail));
      if (!user) {
        throw new OperatorError(`No account has the email ${email}`);
      }
      await setPremium(context.db, user.id, isPremium === 'true');
      console.log(`isPremium is now ${isPremium} for ${user.email}.`);
    }),
  );
