import { createStringsHook } from '@/lib/i18n';

export const useShellStrings = createStringsHook('shell', {
  fr: {
    'tab.index': 'Carte',
    'tab.nearby': 'À proximité',
    'tab.game': 'Jeu',
    'tab.profile': 'Profil',
    crashTitle: 'Aïe, un pépin',
    crashMessage: 'L’application a rencontré un problème. Vos données sont intactes.',
    restart: 'Relancer',
    notFoundTitle: 'Terminus, tout le monde descend',
    notFoundMessage: 'Ce lien ne mène à aucune page de Pépin.',
    backToMap: 'Retour à la carte',
  },
  en: {
    'tab.index': 'Map',
    'tab.nearby': 'Nearby',
    'tab.game': 'Game',
    'tab.profile': 'Profile',
    crashTitle: 'Oops, a hitch',
    crashMessage: 'The app ran into a problem. Your data is safe.',
    restart: 'Restart',
    notFoundTitle: 'End of the line',
    notFoundMessage: 'This link leads to no page in Pépin.',
    backToMap: 'Back to the map',
  },
});
