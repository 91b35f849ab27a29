import type { SampleNetwork } from '../sample-network.js';

export const NICE: SampleNetwork = {
  id: 'nice',
  centralStopName: 'Jean Médecin',
  lines: [
    {
      shortName: 'L1',
      mode: 'tram',
      color: 'D20A11',
      branches: [
        [
          ['Henri Sappia', 43.73, 7.253],
          ['Borriglione', 43.713, 7.261],
          ['Libération', 43.71, 7.262],
          ['Gare Thiers', 43.706, 7.265],
          ['Jean Médecin', 43.7011, 7.2667],
          ['Masséna', 43.698, 7.269],
          ['Opéra - Vieille Ville', 43.697, 7.273],
          ['Garibaldi', 43.701, 7.28],
          ['Vauban', 43.709, 7.287],
          ['Hôpital Pasteur', 43.723, 7.284],
        ],
      ],
    },
    {
      shortName: 'L2',
      mode: 'tram',
      color: '1F488F',
      branches: [
        [
          ['Port Lympia', 43.698, 7.284],
          'Garibaldi',
          ['Durandy', 43.701, 7.274],
          'Jean Médecin',
          ['Alsace-Lorraine', 43.699, 7.257],
          ['Magnan', 43.692, 7.245],
          ['Carras', 43.679, 7.229],
          ['Grand Arénas', 43.669, 7.213],
          ['Aéroport Terminal 2', 43.66, 7.206],
        ],
      ],
    },
    {
      shortName: 'L3',
      mode: 'tram',
      color: '00853E',
      branches: [
        [
          'Port Lympia',
          'Garibaldi',
          'Durandy',
          'Jean Médecin',
          'Alsace-Lorraine',
          'Magnan',
          'Carras',
          'Grand Arénas',
          ['Méridia', 43.682, 7.202],
          ['Stade', 43.705, 7.195],
          ['Saint-Isidore', 43.711, 7.194],
        ],
      ],
    },
    {
      shortName: '06',
      mode: 'bus',
      color: '2FA948',
      branches: [['Magnan', ['Bornala', 43.696, 7.24], ['La Madeleine', 43.715, 7.233]]],
    },
    {
      shortName: '15',
      mode: 'bus',
      color: '15B1AF',
      branches: [
        [
          ['Lycée Masséna', 43.7, 7.276],
          'Port Lympia',
          ['Octroi', 43.704, 7.308],
          ['Port de Saint-Jean', 43.69, 7.333],
        ],
      ],
    },
  ],
  addresses: [
    [37, 'Promenade des Anglais', '06000', 'Nice', 43.694, 7.258],
    [164, 'Avenue des Arènes de Cimiez', '06000', 'Nice', 43.719, 7.276],
    [4, 'Rue Saint-François de Paule', '06300', 'Nice', 43.696, 7.272],
  ],
};
