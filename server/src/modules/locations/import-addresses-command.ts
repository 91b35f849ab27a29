import { Command } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { NETWORK_ARGUMENT } from '../networks/network-argument.js';
import type { NetworkId } from '../networks/network-registry.js';
import { describeSkippedRows } from './collect-streets.js';
import { importAddresses } from './import-addresses.js';

export const importAddressesCommand = new Command('import-addresses')
  .description("replace a network's addresses")
  .addArgument(NETWORK_ARGUMENT)
  .argument('<csv...>', 'Base Adresse Nationale CSV files, plain or gzipped')
  .action((networkId: NetworkId, sources: string[]) =>
    runCommand(async ({ db }) => {
      const summary = await importAddresses(db, { networkId, sources, isDemo: false });
      console.log(`Imported ${summary.addressCount} addresses in ${summary.streetCount} streets.`);
      console.log(describeSkippedRows(summary));
    }),
  );
