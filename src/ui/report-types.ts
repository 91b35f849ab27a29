import type { IconName } from './icon';

export const REPORT_TYPES = [
  'delay',
  'incident',
  'crowding',
  'works',
  'anomaly',
  'lost_item',
] as const;

export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_TYPE_STYLES: Record<ReportType, { color: string; icon: IconName }> = {
  delay: { color: '#ff9f43', icon: 'clock-time-four' },
  incident: { color: '#ff6b6b', icon: 'alert' },
  crowding: { color: '#b197fc', icon: 'account-group' },
  works: { color: '#facb3f', icon: 'traffic-cone' },
  anomaly: { color: '#2dd4bf', icon: 'help' },
  lost_item: { color: '#f9a8d4', icon: 'bag-personal' },
};
