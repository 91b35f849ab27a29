import type { SampleNetwork } from '../sample-network.js';

export const LILLE: SampleNetwork = {
  id: 'lille',
  centralStopName: 'Gare Lille Flandres',
  lines: [
    {
      shortName: 'M1',
      mode: 'metro',
      color: 'FDC41F',
      branches: [
        [
          ['CHU - Eurasanté', 50.607, 3.039],
          ['Porte des Postes', 50.618, 3.05],
          ['Wazemmes', 50.623, 3.052],
          ['République Beaux-Arts', 50.632, 3.061],
          ['Rihour', 50.636, 3.063],
          ['Gare Lille Flandres', 50.6369, 3.0705],
          ['Fives', 50.633, 3.091],
          ["Villeneuve-d'Ascq Hôtel de Ville", 50.619, 3.131],
          ['Quatre Cantons', 50.605, 3.139],
        ],
      ],
    },
    {
      shortName: 'M2',
      mode: 'metro',
      color: 'E30613',
      branches: [
        [
          ['Saint-Philibert', 50.652, 2.974],
          ['Bois Blancs', 50.634, 3.031],
          ['Cormontaigne', 50.627, 3.041],
          'Porte des Postes',
          ['Porte de Douai', 50.618, 3.072],
          ['Mairie de Lille', 50.632, 3.071],
          'Gare Lille Flandres',
          ['Gare Lille Europe', 50.639, 3.076],
          ['Mons Sarts', 50.642, 3.099],
          ['Roubaix Eurotéléport', 50.691, 3.179],
          ['Tourcoing Centre', 50.722, 3.16],
          ['CH Dron', 50.744, 3.181],
        ],
      ],
    },
    {
      shortName: 'TRAM',
      mode: 'tram',
      color: '009FE3',
      branches: [
        [
          'Gare Lille Flandres',
          'Gare Lille Europe',
          ['Buisson', 50.655, 3.09],
          ['Croisé Laroche', 50.666, 3.102],
          ['Parc Barbieux', 50.677, 3.163],
          'Roubaix Eurotéléport',
        ],
        [
          'Gare Lille Flandres',
          'Gare Lille Europe',
          'Buisson',
          'Croisé Laroche',
          ['Trois Suisses', 50.698, 3.137],
          'Tourcoing Centre',
        ],
      ],
    },
    {
      shortName: 'L1',
      mode: 'bus',
      color: '005CA9',
      branches: [
        [
          ['Faches Centre Commercial', 50.59, 3.052],
          'Porte de Douai',
          'République Beaux-Arts',
          ['Champ de Mars', 50.639, 3.052],
          ['Wambrechies Mairie', 50.686, 3.049],
        ],
      ],
    },
    {
      shortName: 'L5',
      mode: 'bus',
      color: '0080C9',
      branches: [
        [
          ['Haubourdin Le Parc', 50.615, 2.977],
          'Cormontaigne',
          'République Beaux-Arts',
          'Gare Lille Flandres',
          ['Marcq Ferme aux Oies', 50.686, 3.102],
        ],
      ],
    },
  ],
  addresses: [
    [1, 'Place du Théâtre', '59000', 'Lille', 50.637, 3.065],
    [9, 'Rue Princesse', '59000', 'Lille', 50.646, 3.059],
    [32, 'Rue de la Monnaie', '59000', 'Lille', 50.641, 3.063],
  ],
};
