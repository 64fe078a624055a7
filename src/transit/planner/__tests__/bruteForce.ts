import { uniqBy } from 'es-toolkit/array';
import { metres } from '../../../../__tests__/support/tinyNetwork';
import { metresBetween } from '../../geo';

const DAY_MINUTES = 1440;

/**
 * The planner's rules with none of its tricks: list every trip that can be made, then pick.
 * Times are in minutes. Each answer is [minutes from the asked time, changes, walk].
 */
export function bruteForce(network, request) {
  const trips = inWindow(
    everyTrip(network, request).map(trip => asAsked(trip, request)),
    request,
  );
  if (trips.length === 0) {
    return {};
  }
  const shortlist = [
    best(trips, ({ end, changes, walk }) => [end, changes, walk]),
    best(trips, ({ end, changes, walk }) => [end + 20 * changes, changes, walk]),
    best(trips, ({ end, changes, walk }) => [end + 10 * changes + 5 * walk, walk, end]),
  ].map(({ end, changes, walk }) => [end, changes, walk]);
  return {
    fastest: best(shortlist, ([end, changes, walk]) => [end, changes, walk]),
    fewestChanges: best(shortlist, ([end, changes, walk]) => [changes, end, walk]),
    leastWalking: best(shortlist, ([end, changes, walk]) => [walk, end, changes]),
  };
}

/** `start` and `end` count from the asked time, backwards for arrive by. */
function asAsked({ depart, arrive, rides, walk }, { mode, minute }) {
  const [start, end] =
    mode === 'departAt' ? [depart - minute, arrive - minute] : [minute - arrive, minute - depart];
  return { start, end, changes: rides - 1, walk };
}

function inWindow(ridden, { from, to, walkSpeedMps, windowMinutes }) {
  const walk = walkBetween(from, to, walkSpeedMps);
  const startingFrom = first =>
    [...ridden, { start: first, end: first + walk, changes: 0, walk }].filter(
      ({ start, end }) => start >= first && end <= DAY_MINUTES,
    );
  const all = startingFrom(0);
  if (all.length === 0) {
    return [];
  }
  const fastest = best(all, ({ start, end }) => [end, -start]);
  return startingFrom(Math.max(fastest.start - windowMinutes, 0)).filter(
    ({ end }) => end <= fastest.end + windowMinutes,
  );
}

function everyTrip({ stops, runs, rules }, { from, to, modes, walkSpeedMps, avoidedRuns }) {
  const walk = (a, b) => walkBetween(a, b, walkSpeedMps);
  const walks = stops.map(a => stops.map(b => walk(a, b)));
  const lastWalks = stops.map(stop => walk(stop, to));
  const rides = everyRide(
    runs.filter(run => modes.includes(run.mode) && !avoidedRuns.includes(run.id)),
  );

  const withOneMoreRide = trip =>
    rides
      .filter(({ on }) => leaves(on) >= trip.minute && walks[trip.stop][on.stop] < Infinity)
      .flatMap(({ on, off }) => {
        const change = walks[trip.stop][on.stop];
        const rule = rules.find(({ leave, board }) => leave === trip.stop && board === on.stop);
        const isInTime = trip.minute + Math.max(change, rule?.minutes ?? 2) <= leaves(on);
        return isInTime
          ? {
              ...trip,
              stop: off.stop,
              minute: off.minute,
              rides: trip.rides + 1,
              walk: trip.walk + change,
            }
          : [];
      });

  let underWay = rides.map(({ on, off }) => {
    const first = walk(from, stops[on.stop]);
    return {
      depart: leaves(on) - first,
      stop: off.stop,
      minute: off.minute,
      rides: 1,
      walk: first,
    };
  });
  let trips = [];
  for (let count = 1; count <= 5; count++) {
    underWay = uniqBy(
      underWay.filter(trip => trip.walk < Infinity),
      trip => Object.values(trip).join(),
    );
    trips = trips.concat(underWay);
    underWay = underWay.flatMap(withOneMoreRide);
  }
  return trips
    .map(trip => ({
      ...trip,
      arrive: trip.minute + lastWalks[trip.stop],
      walk: trip.walk + lastWalks[trip.stop],
    }))
    .filter(trip => trip.walk < Infinity);
}

function everyRide(runs) {
  const callsAfter = (run, index) => {
    const next = runs.find(({ id }) => id === run.goesOnAs);
    return [...run.calls.slice(index + 1), ...(next ? callsAfter(next, 0) : [])];
  };
  return runs
    .flatMap(run =>
      run.calls
        .slice(0, -1)
        .flatMap((on, index) => callsAfter(run, index).map(off => ({ on, off }))),
    )
    .filter(
      ({ on, off }) => !['no-pickup', 'must-book'].includes(on.flag) && off.flag !== 'no-drop-off',
    );
}

function walkBetween(a, b, speed) {
  const walked = metresBetween(metres(...a), metres(...b)) * 1.25;
  return walked <= 1500 ? Math.ceil(walked / speed / 60) : Infinity;
}

/** The item whose figures are least, each figure breaking the ties of the one before. */
function best(items, figuresOf) {
  const isBetter = (a, b) =>
    (figuresOf(a)
      .map((figure, at) => figure - figuresOf(b)[at])
      .find(Boolean) ?? 0) < 0;
  return items.reduce((least, item) => (isBetter(item, least) ? item : least));
}

export const leaves = call => call.minute + call.dwell;
