import type { SampleNetwork } from '../sample-network.js';

export const TOULOUSE: SampleNetwork = {
  id: 'toulouse',
  centralStopName: 'Jean Jaurès',
  lines: [
    {
      shortName: 'A',
      mode: 'metro',
      color: 'DB001B',
      branches: [
        [
          ['Basso Cambo', 43.57, 1.392],
          ['Mirail - Université', 43.575, 1.402],
          ['Arènes', 43.593, 1.418],
          ['Saint-Cyprien - République', 43.598, 1.432],
          ['Esquirol', 43.6, 1.444],
          ['Capitole', 43.604, 1.445],
          ['Jean Jaurès', 43.6058, 1.4489],
          ['Marengo - SNCF', 43.611, 1.455],
          ['Jolimont', 43.615, 1.463],
          ['Balma - Gramont', 43.629, 1.483],
        ],
      ],
    },
    {
      shortName: 'B',
      mode: 'metro',
      color: 'FFDD00',
      branches: [
        [
          ['Borderouge', 43.641, 1.452],
          ['Minimes - Claude Nougaro', 43.621, 1.436],
          ['Compans-Caffarelli', 43.611, 1.435],
          ["Jeanne d'Arc", 43.609, 1.446],
          'Jean Jaurès',
          ['François Verdier', 43.6, 1.452],
          ['Carmes', 43.598, 1.445],
          ['Palais de Justice', 43.592, 1.445],
          ['Empalot', 43.58, 1.442],
          ['Université Paul Sabatier', 43.561, 1.463],
          ['Ramonville', 43.556, 1.476],
        ],
      ],
    },
    {
      shortName: 'T1',
      mode: 'tram',
      color: '004687',
      branches: [
        [
          'Palais de Justice',
          ['Fer à Cheval', 43.592, 1.434],
          'Arènes',
          ['Zénith', 43.601, 1.411],
          ['Purpan', 43.609, 1.402],
          ['Odyssud - Ritouret', 43.636, 1.385],
          ['MEETT', 43.668, 1.36],
        ],
      ],
    },
    {
      shortName: 'L1',
      mode: 'bus',
      color: 'FF671B',
      branches: [
        [
          ['Sept Deniers - Salvador Dali', 43.626, 1.41],
          'Compans-Caffarelli',
          "Jeanne d'Arc",
          'Jean Jaurès',
          'François Verdier',
          ['Fonsegrives Entiore', 43.579, 1.512],
        ],
      ],
    },
    {
      shortName: 'L2',
      mode: 'bus',
      color: 'FF671B',
      branches: [['Arènes', 'Purpan', ['Colomiers Lycée International', 43.613, 1.308]]],
    },
  ],
  addresses: [
    [1, 'Place du Capitole', '31000', 'Toulouse', 43.604, 1.444],
    [35, 'Allées Jules Guesde', '31000', 'Toulouse', 43.594, 1.449],
    [21, 'Rue de Metz', '31000', 'Toulouse', 43.601, 1.446],
  ],
};
