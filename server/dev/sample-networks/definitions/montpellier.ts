import type { SampleNetwork } from '../sample-network.js';

export const MONTPELLIER: SampleNetwork = {
  id: 'montpellier',
  centralStopName: 'Comédie',
  lines: [
    {
      shortName: '1',
      mode: 'tram',
      color: '005CA9',
      branches: [
        [
          ['Mosson', 43.616, 3.82],
          ['Occitanie', 43.635, 3.849],
          ['Saint-Éloi', 43.627, 3.866],
          ['Corum', 43.614, 3.882],
          ['Comédie', 43.6084, 3.8799],
          ['Gare Saint-Roch', 43.605, 3.88],
          ['Antigone', 43.609, 3.887],
          ['Port Marianne', 43.601, 3.899],
          ['Odysseum', 43.604, 3.92],
          ['Gare Sud de France', 43.596, 3.924],
        ],
      ],
    },
    {
      shortName: '2',
      mode: 'tram',
      color: 'EF7D00',
      branches: [
        [
          ['Saint-Jean-de-Védas Centre', 43.575, 3.831],
          ['Sabines', 43.584, 3.86],
          ['Rondelet', 43.603, 3.876],
          'Gare Saint-Roch',
          'Comédie',
          'Corum',
          ['Charles de Gaulle', 43.628, 3.898],
          ['Jacou', 43.654, 3.913],
        ],
      ],
    },
    {
      shortName: '3',
      mode: 'tram',
      color: 'C8D400',
      branches: [
        [
          ['Juvignac', 43.618, 3.81],
          'Mosson',
          ['Plan Cabanes', 43.608, 3.868],
          ['Observatoire', 43.606, 3.877],
          'Gare Saint-Roch',
          'Port Marianne',
          ['Boirargues', 43.585, 3.92],
          ['Lattes Centre', 43.571, 3.905],
        ],
        [
          'Juvignac',
          'Mosson',
          'Plan Cabanes',
          'Observatoire',
          'Gare Saint-Roch',
          'Port Marianne',
          'Boirargues',
          ['Parc Expo', 43.573, 3.945],
          ["Pérols Étang de l'Or", 43.558, 3.963],
        ],
      ],
    },
    {
      shortName: '4',
      mode: 'tram',
      color: '4B2A0E',
      branches: [
        [
          ['Garcia Lorca', 43.591, 3.891],
          'Rondelet',
          'Gare Saint-Roch',
          'Observatoire',
          ['Peyrou - Arc de Triomphe', 43.611, 3.872],
          'Corum',
          ["Place de l'Europe", 43.607, 3.894],
          'Garcia Lorca',
        ],
      ],
    },
    {
      shortName: '15',
      mode: 'bus',
      color: 'BF0D0D',
      branches: [['Sabines', 'Garcia Lorca', 'Odysseum', 'Gare Sud de France']],
    },
  ],
  addresses: [
    [39, 'Boulevard Bonne Nouvelle', '34000', 'Montpellier', 43.612, 3.88],
    [1, 'Place Georges Frêche', '34000', 'Montpellier', 43.599, 3.897],
    [2, 'Rue Foch', '34000', 'Montpellier', 43.611, 3.874],
  ],
};
