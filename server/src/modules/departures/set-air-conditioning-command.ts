import { Argument, Command } from 'commander';

import { runCommand } from '../../common/run-command.js';
import { setAirConditioning } from './air-conditioning.js';

const STORED_VALUES = { yes: true, no: false, mixed: null };

export const setAirConditioningCommand = new Command('set-air-conditioning')
  .description("store whether a line's vehicles are air-conditioned")
  .argument('<line>', 'the line id, such as lyon-tram-t1')
  .addArgument(
    new Argument('<value>', 'mixed shows as unknown').choices(Object.keys(STORED_VALUES)),
  )
  .action((lineId: string, value: keyof typeof STORED_VALUES) =>
    runCommand(async (context) => {
      await setAirConditioning(context, lineId, STORED_VALUES[value]);
      console.log(`Air conditioning of ${lineId}: ${value}.`);
    }),
  );
