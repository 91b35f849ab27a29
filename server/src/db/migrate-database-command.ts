import { Command } from 'commander';

import { runCommand } from '../common/run-command.js';

export const migrateDatabaseCommand = new Command('migrate-database')
  .description('apply the pending migrations')
  .action(async () => {
    // runCommand migrates before it runs any command.
    await runCommand(() => Promise.resolve());
    console.log('The database is up to date.');
  });
