import { addMinutes, differenceInMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { JourneyResponse, RideLeg } from '../../src/modules/journeys/journey-schemas.js';
import { buildTestTimetable } from '../support/gtfs-feed.js';
import { planJourneys, toInstant } from '../support/journeys.js';
import { scenarioArbitrary, type Scenario } from './random-scenario.js';
import {
  computeAccessMin,
  computeTransferMin,
  findEarliestArrivalMin,
} from './reference-search.js';

const RUN_OPTIONS = { seed: 20270112, numRuns: 150 };
const HORIZON_MIN = 18 * 60;
const MIDNIGHT = toInstant('00:00');

const toMinutes = (instant: string) => differenceInMinutes(instant, MIDNIGHT);
const toStop = ({ name }: RideLeg['from']) => Number(name?.slice(1));

async function listOptions(scenario: Scenario, timeParameter: 'departAt' | 'arriveBy') {
  const { feed, origin, destination, excludedLineIds, timeMin, updates } = scenario;
  const time = { [timeParameter]: addMinutes(MIDNIGHT, timeMin) };
  const query = { from: origin, to: destination, excludedLineIds, ...time };
  return planJourneys(await buildTestTimetable(feed), query, updates);
}

function findArrivalMin({ network, origin, destination }: Scenario, startMin: number) {
  return findEarliestArrivalMin(network, origin, destination, startMin);
}

function findExpectedArrivalMin(scenario: Scenario) {
  const arrivalMin = findArrivalMin(scenario, scenario.timeMin);
  return arrivalMin <= scenario.timeMin + HORIZON_MIN ? arrivalMin : undefined;
}

/** Bisects, since the earliest arrival never decreases with the start time. */
function findExpectedDepartureMin(scenario: Scenario) {
  let low = scenario.timeMin - HORIZON_MIN;
  let high = scenario.timeMin;
  if (findArrivalMin(scenario, low) > scenario.timeMin) {
    return undefined;
  }
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (findArrivalMin(scenario, middle) <= scenario.timeMin) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function isRealRide({ network }: Scenario, leg: RideLeg) {
  return network.runs.some(({ lineName, calls }) => {
    const boardPosition = calls.findIndex(({ stop }) => stop === toStop(leg.from));
    const alightPosition = calls.findIndex(({ stop }) => stop === toStop(leg.to));
    const [boarding, alighting] = [calls[boardPosition], calls[alightPosition]];
    return (
      lineName === leg.line.shortName &&
      boardPosition < alightPosition &&
      boarding?.canBoard &&
      boarding.departureMin === toMinutes(leg.departureAt) &&
      alighting.canAlight &&
      alighting.arrivalMin === toMinutes(leg.arrivalAt)
    );
  });
}

/** Returns, for the access, each transfer and the egress, the minutes to spare after walking. */
function listWalkMarginsMin(scenario: Scenario, journey: JourneyResponse, rides: RideLeg[]) {
  const { network, origin, destination } = scenario;
  const startsMin = [journey.departureAt, ...rides.map((leg) => leg.arrivalAt)].map(toMinutes);
  const endsMin = [...rides.map((leg) => leg.departureAt), journey.arrivalAt].map(toMinutes);
  const walksMin = [
    computeAccessMin(origin, network.stops[toStop(rides[0].from)]),
    ...rides
      .slice(1)
      .map((leg, index) => computeTransferMin(network, toStop(rides[index].to), toStop(leg.from))),
    computeAccessMin(destination, network.stops[toStop(rides[rides.length - 1].to)]),
  ];
  return walksMin.map((walkMin, index) => endsMin[index] - startsMin[index] - walkMin);
}

function isFeasible(scenario: Scenario, journey: JourneyResponse) {
  const rides = journey.legs.filter((leg) => leg.kind === 'ride');
  return (
    rides.every((leg) => isRealRide(scenario, leg)) &&
    listWalkMarginsMin(scenario, journey, rides).every((marginMin) => marginMin >= 0)
  );
}

function isDominated(journey: JourneyResponse, _: number, options: JourneyResponse[]) {
  return options.some(
    (other) =>
      other !== journey &&
      other.departureAt >= journey.departureAt &&
      other.arrivalAt <= journey.arrivalAt &&
      other.transferCount <= journey.transferCount,
  );
}

function checkScenarios(check: (scenario: Scenario) => Promise<void>) {
  return fc.assert(fc.asyncProperty(scenarioArbitrary, check), RUN_OPTIONS);
}

it('arrives as early as the reference search', () =>
  checkScenarios(async (scenario) => {
    const options = await listOptions(scenario, 'departAt');
    const arrivalsMin = options.map((option) => toMinutes(option.arrivalAt));
    expect(arrivalsMin.at(0)).toBe(findExpectedArrivalMin(scenario));
  }));

it('leaves as late as the reference search when arriving by a time', () =>
  checkScenarios(async (scenario) => {
    const options = await listOptions(scenario, 'arriveBy');
    const departuresMin = options.map((option) => toMinutes(option.departureAt));
    expect(departuresMin.at(0)).toBe(findExpectedDepartureMin(scenario));
  }));

it.each(['departAt', 'arriveBy'] as const)(
  'offers only real rides, walkable transfers and undominated options with %s',
  (timeParameter) =>
    checkScenarios(async (scenario) => {
      const options = await listOptions(scenario, timeParameter);
      expect(options.filter((option) => !isFeasible(scenario, option))).toEqual([]);
      expect(options.filter(isDominated)).toEqual([]);
    }),
);

it('draws scenarios that need transfers, and scenarios with no journey', async () => {
  const scenarios = fc.sample(scenarioArbitrary, RUN_OPTIONS);
  const answers = await Promise.all(scenarios.map((scenario) => listOptions(scenario, 'departAt')));
  const transferCounts = answers.map((options) => options.at(0)?.transferCount);
  expect(transferCounts).toEqual(expect.arrayContaining([undefined, 0, 1, 2]));
});
