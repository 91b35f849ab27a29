import type { Mode, NetworkId } from '../../src/modules/networks/network-registry.js';

/** A station's first mention in a network gives its position; later ones give its name alone. */
type SampleCall = [name: string, lat: number, lng: number] | string;

export interface SampleLine {
  shortName: string;
  mode: Mode;
  /** `RRGGBB`. */
  color: string;
  /** Each branch runs from terminus to terminus and is served in both directions. */
  branches: SampleCall[][];
}

type SampleAddress = [
  number: number,
  street: string,
  postcode: string,
  city: string,
  lat: number,
  lng: number,
];

export interface SampleNetwork {
  id: NetworkId;
  centralStopName: string;
  lines: SampleLine[];
  addresses: SampleAddress[];
}

export interface SampleStation {
  name: string;
  lat: number;
  lng: number;
}

export function listSampleStations(network: SampleNetwork): SampleStation[] {
  return network.lines
    .flatMap((line) => line.branches.flat())
    .filter((call) => typeof call !== 'string')
    .map(([name, lat, lng]) => ({ name, lat, lng }));
}

export function getSampleStation(network: SampleNetwork, call: SampleCall): SampleStation {
  const name = typeof call === 'string' ? call : call[0];
  const station = listSampleStations(network).find((candidate) => candidate.name === name);
  if (!station) {
    throw new Error(`station "${name}" has no position in network ${network.id}`);
  }
  return station;
}
