import { isTerminus, layOutDiagram } from './diagram-layout';

function layOutBranches(branches: string[]) {
  return layOutDiagram(branches.map((branch) => [...branch]));
}

it.each([
  ['a straight line', ['ABC'], 'A0 B0 C0'],
  ['a fork at the end', ['ABC', 'ABXY'], 'A0 B0 X1 Y1 C0'],
  ['a fork at the start', ['ABC', 'XYBC'], 'A0 X1 Y1 B0 C0'],
  ['forks at both ends', ['ABCD', 'XBCY'], 'A0 X1 B0 C0 Y1 D0'],
  ['a fork on a branch', ['ABC', 'ABXY', 'ABXZ'], 'A0 B0 X1 Z2 Y1 C0'],
  ['a detour that rejoins', ['ABC', 'AXC'], 'A0 X1 B0 C0'],
  ['branches with no shared stop', ['AB', 'XY'], 'A0 B0 X0 Y0'],
  ['no branch', [], ''],
])('orders the stops and assigns the lanes of %s', (_shape, branches, expectedLayout) => {
  const rows = layOutBranches(branches);

  expect(rows.map(({ stopId, lane }) => `${stopId}${lane}`).join(' ')).toBe(expectedLayout);
});

it('links a fork to its junction and passes the main track beside it', () => {
  expect(layOutBranches(['ABC', 'ABX'])).toEqual([
    { stopId: 'A', lane: 0, incomingLanes: [], outgoingLanes: [0], passingLanes: [] },
    { stopId: 'B', lane: 0, incomingLanes: [0], outgoingLanes: [0, 1], passingLanes: [] },
    { stopId: 'X', lane: 1, incomingLanes: [1], outgoingLanes: [], passingLanes: [0] },
    { stopId: 'C', lane: 0, incomingLanes: [0], outgoingLanes: [], passingLanes: [] },
  ]);
});

it.each([
  [['ABCD', 'XBCY'], 'AXYD'],
  [['ABC', 'AXC'], 'AC'],
])('finds in the branches %j the termini %s', (branches, expectedStopIds) => {
  const termini = layOutBranches(branches).filter(isTerminus);

  expect(termini.map(({ stopId }) => stopId).join('')).toBe(expectedStopIds);
});
