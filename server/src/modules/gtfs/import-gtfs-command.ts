import { Command } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { NETWORK_ARGUMENT } from '../networks/network-argument.js';
import type { NetworkId } from '../networks/network-registry.js';
import { importGtfs } from './import-gtfs.js';
import { formatImportSummary } from './import-summary.js';
import type { ImportProgress } from './read-csv.js';

const PROGRESS_STEP_BYTES = 50_000_000;

export const importGtfsCommand = new Command('import-gtfs')
  .description("replace a network's timetable with the content of its GTFS zips")
  .addArgument(NETWORK_ARGUMENT)
  .argument('<zip...>', 'the GTFS zips that together make the network')
  .action((networkId: NetworkId, zips: string[]) =>
    runCommand(async ({ db, clock }) => {
      const options = { networkId, zips, isDemo: false, onProgress: createProgressPrinter() };
      const { data, summary } = await importGtfs(db, options, clock.getNow());
      console.log(formatImportSummary(data, summary));
    }),
  );

/** Prints one line to stderr per file, and one more per `PROGRESS_STEP_BYTES` of a large file. */
function createProgressPrinter(): (progress: ImportProgress) => void {
  let printedBytes = 0;
  return ({ zipName, fileName, readBytes, totalBytes }) => {
    const isComplete = readBytes === totalBytes;
    if (!isComplete && readBytes - printedBytes < PROGRESS_STEP_BYTES) {
      return;
    }
    printedBytes = isComplete ? 0 : readBytes;
    console.error(`${zipName}: ${fileName} ${Math.floor((100 * readBytes) / totalBytes)}%`);
  };
}
