import type { Line } from '@/api/schemas';

import { useCommonStrings } from './common.i18n';

interface LineLabels {
  /** "Métro A" */
  formatLineName: (line: Pick<Line, 'mode' | 'shortName'>) => string;
  /** "Perrache ↔ Vaulx-en-Velin La Soie"; a circular line's terminus appears once. */
  formatTermini: (termini: string[]) => string;
}

export function useLineLabels(): LineLabels {
  const t = useCommonStrings();
  return {
    formatLineName: ({ mode, shortName }) => `${t(`mode.${mode}`)} ${shortName}`,
    formatTermini: (termini) => [...new Set(termini)].join(' ↔ '),
  };
}
