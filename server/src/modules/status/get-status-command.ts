import { Command } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { listStatusEntries } from './status-report.js';

export const getStatusCommand = new Command('get-status')
  .description('print timetable end dates, feed ages, job runs and the oldest pending flag')
  .action(() =>
    runCommand(async (context) => {
      for (const { subject, detail, needsAttention } of await listStatusEntries(context)) {
        console.log(`${needsAttention ? 'WARN' : 'ok  '} ${subject}: ${detail}`);
      }
    }),
  );
