import type { SampleNetwork } from '../sample-network.js';

export const RENNES: SampleNetwork = {
  id: 'rennes',
  centralStopName: 'République',
  lines: [
    {
      shortName: 'a',
      mode: 'metro',
      color: 'EE1D23',
      branches: [
        [
          ['J.F. Kennedy', 48.121, -1.711],
          ['Villejean - Université', 48.121, -1.704],
          ['Pontchaillou', 48.121, -1.693],
          ['Sainte-Anne', 48.114, -1.68],
          ['République', 48.1097, -1.6792],
          ['Charles de Gaulle', 48.106, -1.677],
          ['Gares', 48.104, -1.672],
          ['Henri Fréville', 48.088, -1.675],
          ['Triangle', 48.086, -1.66],
          ['La Poterie', 48.087, -1.644],
        ],
      ],
    },
    {
      shortName: 'b',
      mode: 'metro',
      color: '00893E',
      branches: [
        [
          ['Saint-Jacques - Gaîté', 48.091, -1.704],
          ['Cleunay', 48.101, -1.706],
          ['Mabilais', 48.105, -1.692],
          ['Colombier', 48.106, -1.682],
          'Gares',
          ['Saint-Germain', 48.111, -1.676],
          'Sainte-Anne',
          ['Gros-Chêne', 48.125, -1.664],
          ['Beaulieu - Université', 48.122, -1.639],
          ['Cesson - Viasilva', 48.132, -1.62],
        ],
      ],
    },
    {
      shortName: 'C1',
      mode: 'bus',
      color: '95C11E',
      branches: [
        ['Cesson - Viasilva', 'Sainte-Anne', 'Gares', ['Chantepie Rosa Parks', 48.086, -1.606]],
      ],
    },
    {
      shortName: 'C3',
      mode: 'bus',
      color: 'FFCC00',
      branches: [[['Patton', 48.139, -1.666], 'République', 'Charles de Gaulle', 'Henri Fréville']],
    },
    {
      shortName: 'C4',
      mode: 'bus',
      color: '6F2282',
      branches: [
        [
          ['ZA Saint-Sulpice', 48.131, -1.637],
          ['Tournebride', 48.114, -1.635],
          'République',
          'Villejean - Université',
          ['Grand Quartier', 48.136, -1.694],
        ],
      ],
    },
  ],
  addresses: [
    [20, 'Quai Émile Zola', '35000', 'Rennes', 48.11, -1.675],
    [10, 'Cours des Alliés', '35000', 'Rennes', 48.105, -1.675],
    [111, 'Rue de Lorient', '35000', 'Rennes', 48.107, -1.713],
  ],
};
