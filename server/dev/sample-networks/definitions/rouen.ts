import type { SampleNetwork } from '../sample-network.js';

export const ROUEN: SampleNetwork = {
  id: 'rouen',
  centralStopName: 'Théâtre des Arts',
  lines: [
    {
      shortName: 'M',
      mode: 'metro',
      color: '123E8B',
      branches: [
        [
          ['Boulingrin', 49.448, 1.106],
          ['Gare - Rue Verte', 49.448, 1.094],
          ['Palais de Justice', 49.443, 1.092],
          ['Théâtre des Arts', 49.4395, 1.0895],
          ['Joffre - Mutualité', 49.435, 1.086],
          ['Saint-Sever', 49.432, 1.083],
          ['Avenue de Caen', 49.428, 1.074],
          ['Georges Braque', 49.398, 1.044],
        ],
        [
          'Boulingrin',
          'Gare - Rue Verte',
          'Palais de Justice',
          'Théâtre des Arts',
          'Joffre - Mutualité',
          'Saint-Sever',
          ['Europe', 49.427, 1.082],
          ['Hôtel de Ville de Sotteville', 49.414, 1.09],
          ['Technopôle', 49.384, 1.068],
        ],
      ],
    },
    {
      shortName: 'T1',
      mode: 'bus',
      color: 'E63027',
      branches: [
        [
          ['Mont aux Malades', 49.465, 1.072],
          ['Mont-Riboudet', 49.449, 1.064],
          ['Pasteur - Panorama', 49.444, 1.077],
          'Théâtre des Arts',
          ['Cathédrale', 49.44, 1.094],
          ['CHU Charles Nicolle', 49.44, 1.11],
        ],
      ],
    },
    {
      shortName: 'T2',
      mode: 'bus',
      color: '008F5B',
      branches: [
        [
          ['Mairie - V. Schoelcher', 49.485, 1.046],
          'Mont-Riboudet',
          'Pasteur - Panorama',
          'Théâtre des Arts',
          'Cathédrale',
          'CHU Charles Nicolle',
          ['Tamarelle', 49.462, 1.132],
        ],
      ],
    },
    {
      shortName: 'T3',
      mode: 'bus',
      color: '6D1C74',
      branches: [
        [
          ['Monet', 49.457, 1.036],
          'Mont-Riboudet',
          'Pasteur - Panorama',
          'Théâtre des Arts',
          'Cathédrale',
          'CHU Charles Nicolle',
          ['Durécu-Lavoisier', 49.446, 1.149],
        ],
      ],
    },
    {
      shortName: 'T4',
      mode: 'bus',
      color: 'F5C500',
      branches: [
        [
          'Boulingrin',
          'Gare - Rue Verte',
          ['Vieux-Marché', 49.444, 1.084],
          ['Chartreux', 49.422, 1.066],
          ['Zénith - Parc Expo', 49.392, 1.06],
        ],
      ],
    },
  ],
  addresses: [
    [3, 'Place de la Cathédrale', '76000', 'Rouen', 49.44, 1.094],
    [191, 'Rue du Gros-Horloge', '76000', 'Rouen', 49.442, 1.09],
    [7, 'Rue Saint-Romain', '76000', 'Rouen', 49.441, 1.096],
  ],
};
