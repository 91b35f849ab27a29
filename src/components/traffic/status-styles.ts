import type { StatusLevel } from '@/api/line-statuses';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/tokens';

export interface LineStroke {
  strokeColor: string;
  /** Multiplies a line's width on the map, so that colour is not the only signal. */
  strokeRatio: number;
  zIndex: number;
}

interface StatusStyle extends LineStroke {
  tone: Tone;
  icon: IconName;
}

// `no_reports` is grey and has no tick: it does not promise a normal service.
export const STATUS_STYLES: Record<StatusLevel, StatusStyle> = {
  severe: {
    tone: 'danger',
    icon: 'alert-octagon',
    strokeColor: '#ff4d4d',
    strokeRatio: 1.6,
    zIndex: 3,
  },
  disrupted: { tone: 'warning', icon: 'alert', strokeColor: '#e0a93b', strokeRatio: 1, zIndex: 2 },
  no_reports: {
    tone: 'neutral',
    icon: 'circle-outline',
    strokeColor: '#62738c',
    strokeRatio: 0.7,
    zIndex: 1,
  },
};
