import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { at, metres, tinyRegion } from '../../../../__tests__/support/tinyNetwork';
import { neighbours } from '../../collections';
import { Planner } from '../Planner';
import { bruteForce } from './bruteForce';

// Five villages in a row, of three stops each. Neighbours are sometimes within a walk.
const STOP_COUNT = 15;
const VILLAGE_METRES = 1700;
const ROUTE_TYPES = { subway: 1, bus: 3 };

const between = (min, max) => fc.integer({ min, max });
const some = (item, minLength, maxLength = minLength) => fc.array(item, { minLength, maxLength });
const anyOffset = fc.tuple(between(0, 700), between(0, 500));
const inVillage = (village, [east, north]) => [village * VILLAGE_METRES + east, north];

const anyLine = fc.record({
  mode: fc.constantFrom('subway', 'bus', 'bus'),
  firstStop: between(0, STOP_COUNT - 4),
  // A step back makes a loop.
  steps: some(fc.constantFrom(-1, 1, 2, 3, 4), 1, 3),
  dwell: fc.constantFrom(0, 0, 3),
  flags: some(fc.constantFrom('', '', '', '', '', '', 'no-pickup', 'no-drop-off'), 4),
  // Each run has its own pace, so some overtake others.
  runs: some(fc.record({ delay: between(0, 110), pace: between(0, 14) }), 2, 3),
});

function runsOf({ mode, firstStop, steps, dwell, flags, runs }, line) {
  return runs.map(({ delay, pace }) => ({
    line: `L${line}`,
    mode,
    calls: [0, ...steps].map((_, n) => ({
      stop: Math.abs(firstStop + sum(steps.slice(0, n))) % STOP_COUNT,
      flag: flags[n],
      minute: 480 + firstStop * 12 + delay + n * (pace + dwell),
      dwell,
    })),
  }));
}

const anyRule = fc.record({ step: between(0, 2), minutes: fc.constantFrom(0, 25, Infinity) });

const anyNetwork = fc
  .record({
    offsets: some(anyOffset, STOP_COUNT),
    lines: some(anyLine, 12),
    rules: some(anyRule, STOP_COUNT - 2),
  })
  .map(({ offsets, lines, rules }) => ({
    stops: offsets.map((offset, stop) => inVillage(Math.floor(stop / 3), offset)),
    runs: lines.flatMap(runsOf),
    rules: rules.map(({ step, minutes }, leave) => ({ leave, board: leave + step, minutes })),
  }));

const anyRequest = fc
  .record({
    from: anyOffset.map(offset => inVillage(0, offset)),
    to: fc.tuple(between(1, 4), anyOffset).map(spot => inVillage(...spot)),
    mode: fc.constantFrom('departAt', 'arriveBy'),
    modes: fc.constantFrom(['subway', 'bus'], ['subway', 'bus'], ['bus']),
    walkSpeedMps: fc.constantFrom(0.8, 1.3, 2),
    windowMinutes: fc.constantFrom(60, 1440),
  })
  .map(request => ({ ...request, minute: request.mode === 'departAt' ? 470 : 740 }));

function asTinyNetwork({ stops, runs, rules }) {
  const clock = minute => `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
  const transfers = rules.map(({ leave, board, minutes }) => ({
    from_stop_id: `S${leave}`,
    to_stop_id: `S${board}`,
    ...(minutes === Infinity
      ? { transfer_type: 3 }
      : { transfer_type: 2, min_transfer_time: minutes * 60 }),
  }));
  return {
    stops: Object.fromEntries(stops.map((spot, stop) => [`S${stop}`, spot])),
    routes: Object.fromEntries(
      runs.map(({ line, mode }) => [line, { route_type: ROUTE_TYPES[mode] }]),
    ),
    trips: runs.map(({ line, calls }, id) => [
      `${line}: ${calls.map(({ stop, minute, dwell, flag }) => `S${stop} ${clock(minute)}/${clock(minute + dwell)} ${flag}`).join(', ')}`,
      { trip_id: id, service_id: 'friday' },
    ]),
    tables: { 'transfers.txt': transfers },
  };
}

/** Scores alone would pass a trip whose rides were moved so that a change cannot be made. */
function connects({ legs }) {
  const rides = legs.filter(leg => leg.kind === 'ride');
  return (
    neighbours(legs).every(([a, b]) => a.arrive <= b.depart) &&
    neighbours(rides).every(([a, b]) => a.arrive + Math.max(b.changeSeconds, 120) <= b.depart)
  );
}

async function plannerScores(planner, { from, to, minute, ...request }) {
  const time = at('00:00') + minute * 60;
  const outcome = await planner.plan({
    ...request,
    time,
    origin: metres(...from),
    destination: metres(...to),
  });
  const score = trip => [
    (request.mode === 'departAt' ? trip.arriveAt - time : time - trip.departAt) / 60,
    trip.changes,
    trip.walkSeconds / 60,
  ];
  return Object.fromEntries(
    (outcome.itineraries ?? [])
      .filter(connects)
      .flatMap(trip => trip.labels.map(label => [label, score(trip)])),
  );
}

test('on random networks, each option is as good as brute force can find', async () => {
  const agrees = fc.asyncProperty(anyNetwork, some(anyRequest, 6), async (network, requests) => {
    const planner = await Planner.load(await tinyRegion(asTinyNetwork(network)), at('08:00'), 1.3);
    for (const request of requests) {
      expect(await plannerScores(planner, request)).toEqual(bruteForce(network, request));
    }
  });
  await fc.assert(agrees, { seed: 2027, numRuns: 40, unbiased: true, endOnFailure: true });
});
