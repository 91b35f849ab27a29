import { Argument } from 'commander';

import { NETWORK_IDS } from './network-registry.js';

export const NETWORK_ARGUMENT = new Argument('<network>', 'the network id').choices(NETWORK_IDS);
