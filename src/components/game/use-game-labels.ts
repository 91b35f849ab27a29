import { useFormatters } from '@/hooks/use-formatters';

import { useGameStrings } from './game.i18n';

interface GameLabels {
  /** "1 000 Fleez" */
  formatFleez: (fleez: number) => string;
  /** "1 200 couronnes" */
  formatCrowns: (crowns: number) => string;
}

export function useGameLabels(): GameLabels {
  const t = useGameStrings();
  const { formatNumber } = useFormatters();
  return {
    formatFleez: (fleez) => t('fleez', { value: formatNumber(fleez) }),
    formatCrowns: (crowns) => t('crowns', { count: crowns, value: formatNumber(crowns) }),
  };
}
