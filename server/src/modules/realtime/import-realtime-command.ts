import { Command, Option } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { NETWORK_ARGUMENT } from '../networks/network-argument.js';
import type { NetworkId } from '../networks/network-registry.js';
import { importRealtime } from './import-realtime.js';
import { FEED_KINDS, type FeedKind } from './transit-feed.js';

export const importRealtimeCommand = new Command('import-realtime')
  .description("replace a network's real-time data with the content of a file")
  .addArgument(NETWORK_ARGUMENT)
  .argument('<file>', 'GTFS-Realtime, or a .json array of Departure or TrafficMessage records')
  .addOption(
    new Option('--kind <kind>', 'what to replace (default: what the file holds)').choices(
      FEED_KINDS,
    ),
  )
  .action((networkId: NetworkId, filePath: string, { kind }: { kind?: FeedKind }) =>
    runCommand(async (context) => {
      const { kinds, counts } = await importRealtime(context, { networkId, filePath, kind });
      console.log(
        [
          `Replaced the ${kinds.join(' and ')} of ${networkId}.`,
          `Applied: ${counts.updatedTrips} updated trips, ${counts.addedTrips} added trips, ${counts.trafficMessages} traffic messages.`,
          `Ignored: ${counts.unmatchedUpdates} unmatched updates, ${counts.unmatchedStops} unmatched stops, ${counts.implausibleDelays} implausible delays, ${counts.repeatedTrips} repeated trips.`,
        ].join('\n'),
      );
    }),
  );
