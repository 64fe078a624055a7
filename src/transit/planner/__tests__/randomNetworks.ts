import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { leaves } from './bruteForce';

// Five villages in a row, of three stops each. Neighbours are sometimes within a walk.
const STOP_COUNT = 15;
const VILLAGE_METRES = 1700;
/** Friday's service runs from 22:00 until well past midnight. */
const FIRST_MINUTE = 1320;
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
  flags: some(
    fc.constantFrom('', '', '', '', '', '', '', '', 'no-pickup', 'no-drop-off', 'must-book'),
    4,
  ),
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
      minute: FIRST_MINUTE + firstStop * 12 + delay + n * (pace + dwell),
      dwell,
    })),
  }));
}

/** Some runs go on as one of the runs that leave after they end. */
function withJoins(runs, choices) {
  return runs.map((run, id) => {
    const later = runs.filter(
      other => other !== run && leaves(other.calls[0]) > run.calls.at(-1).minute,
    );
    return { ...run, id, goesOnAs: runs.indexOf(later[choices[id]]) };
  });
}

/** No minutes at all is a timed transfer, and Infinity forbids the change. */
const anyRule = fc.record({ step: between(0, 2), minutes: fc.constantFrom(0, 25, Infinity) });

export const anyNetwork = fc
  .record({
    offsets: some(anyOffset, STOP_COUNT),
    lines: some(anyLine, 12),
    joins: some(between(0, 40), 36),
    rules: some(anyRule, STOP_COUNT - 2),
  })
  .map(({ offsets, lines, joins, rules }) => ({
    stops: offsets.map((offset, stop) => inVillage(Math.floor(stop / 3), offset)),
    runs: withJoins(lines.flatMap(runsOf), joins),
    rules: rules.map(({ step, minutes }, leave) => ({ leave, board: leave + step, minutes })),
  }));

export const anyRequest = fc
  .record({
    from: anyOffset.map(offset => inVillage(0, offset)),
    to: fc.tuple(between(1, 4), anyOffset).map(spot => inVillage(...spot)),
    mode: fc.constantFrom('departAt', 'arriveBy'),
    modes: fc.constantFrom(['subway', 'bus'], ['subway', 'bus'], ['bus']),
    walkSpeedMps: fc.constantFrom(0.8, 1.3, 2),
    windowMinutes: fc.constantFrom(10, 60, 1440),
    avoidedRuns: some(between(0, 23), 0, 3),
  })
  .map(request => ({
    ...request,
    minute: FIRST_MINUTE + (request.mode === 'departAt' ? -10 : 260),
  }));

export function asTinyNetwork({ stops, runs, rules }) {
  const clock = minute => `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
  const transfers = rules.map(({ leave, board, minutes }) => ({
    from_stop_id: `S${leave}`,
    to_stop_id: `S${board}`,
    ...(minutes === Infinity
      ? { transfer_type: 3 }
      : { transfer_type: minutes === 0 ? 1 : 2, min_transfer_time: minutes * 60 }),
  }));
  const joins = runs
    .filter(({ goesOnAs }) => goesOnAs >= 0)
    .map(({ id, goesOnAs }) => ({ from_trip_id: id, to_trip_id: goesOnAs, transfer_type: 4 }));
  return {
    stops: Object.fromEntries(stops.map((spot, stop) => [`S${stop}`, spot])),
    routes: Object.fromEntries(
      runs.map(({ line, mode }) => [line, { route_type: ROUTE_TYPES[mode] }]),
    ),
    trips: runs.map(({ id, line, calls }) => [
      `${line}: ${calls.map(({ stop, minute, dwell, flag }) => `S${stop} ${clock(minute)}/${clock(minute + dwell)} ${flag}`).join(', ')}`,
      { trip_id: id, service_id: 'friday' },
    ]),
    tables: { 'transfers.txt': [...transfers, ...joins] },
  };
}
