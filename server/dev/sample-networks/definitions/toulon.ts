import type { SampleNetwork } from '../sample-network.js';

export const TOULON: SampleNetwork = {
  id: 'toulon',
  centralStopName: 'Liberté',
  lines: [
    {
      shortName: '1',
      mode: 'bus',
      color: '003893',
      branches: [
        [
          ['Beaucaire', 43.133, 5.885],
          ['Bon Rencontre', 43.127, 5.906],
          ['Liberté', 43.1258, 5.9305],
          ['Champ de Mars', 43.123, 5.941],
          ['Hôpital Sainte-Musse', 43.126, 5.974],
          ['Coupiane', 43.131, 5.989],
        ],
      ],
    },
    {
      shortName: '3',
      mode: 'bus',
      color: 'D81E05',
      branches: [
        [
          ['4 Chemins des Routes', 43.141, 5.908],
          ['Gare de Toulon', 43.128, 5.93],
          'Liberté',
          ['Mayol', 43.12, 5.935],
          ['Mourillon', 43.108, 5.951],
        ],
      ],
    },
    {
      shortName: 'U',
      mode: 'bus',
      color: 'FC9D44',
      branches: [
        [
          ['Technopôle de la Mer', 43.127, 5.871],
          'Bon Rencontre',
          'Liberté',
          'Champ de Mars',
          ['Université', 43.136, 6.012],
          ["Pôle d'Activités Toulon Est", 43.145, 6.037],
        ],
      ],
    },
    {
      shortName: '9',
      mode: 'bus',
      color: '5BBF21',
      branches: [['Gare de Toulon', 'Liberté', 'Champ de Mars', 'Hôpital Sainte-Musse']],
    },
    {
      shortName: '8M',
      mode: 'bus',
      color: '9AAAD7',
      branches: [
        [
          ['Station Maritime', 43.12, 5.932],
          ['Espace Marine', 43.104, 5.89],
          ['La Seyne Centre', 43.102, 5.882],
        ],
      ],
    },
  ],
  addresses: [
    [113, 'Boulevard Maréchal Leclerc', '83000', 'Toulon', 43.126, 5.928],
    [22, 'Boulevard de Strasbourg', '83000', 'Toulon', 43.125, 5.933],
    [69, 'Cours Lafayette', '83000', 'Toulon', 43.122, 5.934],
  ],
};
