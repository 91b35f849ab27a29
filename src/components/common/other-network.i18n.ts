import { createStringsHook } from '@/lib/i18n';

export const useOtherNetworkStrings = createStringsHook('otherNetwork', {
  fr: {
    'line.title': 'Cette ligne est sur un autre réseau',
    'line.message': 'Changez de réseau pour voir son trafic et ses signalements.',
    'stop.title': 'Cet arrêt est sur un autre réseau',
    'stop.message': 'Changez de réseau pour voir ses départs et ses signalements.',
    switchNetwork: 'Changer de réseau',
  },
  en: {
    'line.title': 'This line is on another network',
    'line.message': 'Switch network to see its service updates and reports.',
    'stop.title': 'This stop is on another network',
    'stop.message': 'Switch network to see its departures and reports.',
    switchNetwork: 'Switch network',
  },
});
