import { Command } from 'commander';

import { exitWithError } from './common/operator-error.js';
import { migrateDatabaseCommand } from './db/migrate-database-command.js';
import { setAirConditioningCommand } from './modules/departures/set-air-conditioning-command.js';
import { importGtfsCommand } from './modules/gtfs/import-gtfs-command.js';
import { importAddressesCommand } from './modules/locations/import-addresses-command.js';
import { setRoleCommand } from './modules/moderation/set-role-command.js';
import { setSuspensionCommand } from './modules/moderation/set-suspension-command.js';
import { setPremiumCommand } from './modules/premium/set-premium-command.js';
import { importRealtimeCommand } from './modules/realtime/import-realtime-command.js';
import { getStatusCommand } from './modules/status/get-status-command.js';

// `npm --prefix server` changes the working directory; file arguments are relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('pepin').description('Operator commands. Each reads DATABASE_URL.');

program.addCommand(migrateDatabaseCommand);
program.addCommand(setRoleCommand);
program.addCommand(setSuspensionCommand);
program.addCommand(setPremiumCommand);
program.addCommand(importGtfsCommand);
program.addCommand(importAddressesCommand);
program.addCommand(importRealtimeCommand);
program.addCommand(setAirConditioningCommand);
program.addCommand(getStatusCommand);

await program.parseAsync().catch(exitWithError);
