import type { SampleNetwork } from '../sample-network.js';

export const BORDEAUX: SampleNetwork = {
  id: 'bordeaux',
  centralStopName: 'Quinconces',
  lines: [
    {
      shortName: 'A',
      mode: 'tram',
      color: '831F82',
      branches: [
        [
          ['Le Haillan Rostand', 44.857, -0.668],
          ['Mérignac Centre', 44.842, -0.646],
          ['Hôpital Pellegrin', 44.83, -0.604],
          ['Mériadeck', 44.837, -0.585],
          ['Hôtel de Ville', 44.838, -0.576],
          ['Porte de Bourgogne', 44.837, -0.566],
          ['Stalingrad', 44.84, -0.56],
          ['Cenon Gare', 44.856, -0.534],
          ['La Gardette', 44.888, -0.518],
        ],
      ],
    },
    {
      shortName: 'B',
      mode: 'tram',
      color: 'E50040',
      branches: [
        [
          ['Berges de la Garonne', 44.886, -0.542],
          ['La Cité du Vin', 44.862, -0.552],
          ['Chartrons', 44.853, -0.567],
          ['Quinconces', 44.8443, -0.5738],
          ['Gambetta', 44.841, -0.579],
          'Hôtel de Ville',
          ['Victoire', 44.831, -0.573],
          ['Peixotto', 44.807, -0.592],
          ['Pessac Centre', 44.805, -0.632],
        ],
      ],
    },
    {
      shortName: 'C',
      mode: 'tram',
      color: 'D35098',
      branches: [
        [
          ['Parc des Expositions', 44.894, -0.566],
          ['Les Aubiers', 44.874, -0.574],
          ['Jardin Public', 44.849, -0.576],
          'Quinconces',
          ['Place de la Bourse', 44.842, -0.569],
          'Porte de Bourgogne',
          ['Gare Saint-Jean', 44.826, -0.557],
          ['Villenave Pyrénées', 44.774, -0.565],
        ],
      ],
    },
    {
      shortName: 'D',
      mode: 'tram',
      color: '9262A3',
      branches: [
        [
          ['Eysines Cantinolle', 44.893, -0.667],
          ['Mairie du Bouscat', 44.864, -0.599],
          ['Barrière du Médoc', 44.855, -0.593],
          'Quinconces',
          'Place de la Bourse',
          'Porte de Bourgogne',
          'Gare Saint-Jean',
          ['Carle Vernet', 44.818, -0.55],
        ],
      ],
    },
    {
      shortName: '9',
      mode: 'bus',
      color: '00B1EB',
      branches: [
        [
          'Gare Saint-Jean',
          ['Barrière de Toulouse', 44.815, -0.573],
          ['Barrière Judaïque', 44.842, -0.6],
          'Barrière du Médoc',
          ['Brandenburg', 44.873, -0.544],
        ],
      ],
    },
  ],
  addresses: [
    [134, 'Quai de Bacalan', '33300', 'Bordeaux', 44.862, -0.55],
    [20, 'Cours Pasteur', '33000', 'Bordeaux', 44.836, -0.575],
    [12, 'Rue Sainte-Catherine', '33000', 'Bordeaux', 44.841, -0.574],
  ],
};
