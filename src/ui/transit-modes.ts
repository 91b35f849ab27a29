import type { IconName } from './icon';

export type TransitMode = 'metro' | 'rer' | 'transilien' | 'tram' | 'bus';

export const TRANSIT_MODE_ICONS: Record<TransitMode, IconName> = {
  metro: 'subway-variant',
  rer: 'train',
  transilien: 'train-variant',
  tram: 'tram',
  bus: 'bus',
};
