import type { SampleNetwork } from '../sample-network.js';
import { BORDEAUX } from './bordeaux.js';
import { ILE_DE_FRANCE } from './ile-de-france.js';
import { LILLE } from './lille.js';
import { LYON } from './lyon.js';
import { MONTPELLIER } from './montpellier.js';
import { NICE } from './nice.js';
import { RENNES } from './rennes.js';
import { ROUEN } from './rouen.js';
import { TOULON } from './toulon.js';
import { TOULOUSE } from './toulouse.js';

export const SAMPLE_NETWORKS: SampleNetwork[] = [
  LYON,
  ILE_DE_FRANCE,
  TOULOUSE,
  LILLE,
  BORDEAUX,
  NICE,
  MONTPELLIER,
  RENNES,
  ROUEN,
  TOULON,
];
