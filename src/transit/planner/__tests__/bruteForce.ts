import { metres } from '../../../../__tests__/support/tinyNetwork';
import { metresBetween } from '../../geo';

/**
 * The planner's rules with none of its tricks: list every trip that can be made, then pick.
 * Times are minutes after midnight. Each answer is [minutes from the asked time, changes, walk].
 */
export function bruteForce(network, request) {
  const scores = everyTrip(network, request)
    .filter(trip =>
      request.mode === 'departAt' ? trip.depart >= request.minute : trip.arrive <= request.minute,
    )
    .map(({ depart, arrive, rides, walk }) => [
      request.mode === 'departAt' ? arrive - request.minute : request.minute - depart,
      rides - 1,
      walk,
    ]);
  const direct = walkBetween(request.from, request.to, request.walkSpeedMps);
  if (direct < Infinity) {
    scores.push([direct, 0, direct]);
  }
  if (scores.length === 0) {
    return {};
  }

  const fastest = best(scores, [0, 1, 2]);
  const inWindow = scores.filter(([minutes]) => minutes <= fastest[0] + request.windowMinutes);
  return {
    fastest,
    fewestChanges: best(inWindow, [1, 0, 2]),
    leastWalking: best(inWindow, [2, 0, 1]),
  };
}

function everyTrip({ stops, runs, rules }, { from, to, modes, walkSpeedMps }) {
  const walk = (a, b) => walkBetween(a, b, walkSpeedMps);
  const walks = stops.map(a => stops.map(b => walk(a, b)));
  const lastWalks = stops.map(stop => walk(stop, to));
  const rides = runs
    .filter(run => modes.includes(run.mode))
    .flatMap(({ calls }) =>
      calls.flatMap((on, index) => calls.slice(index + 1).map(off => ({ on, off }))),
    )
    .filter(({ on, off }) => on.flag !== 'no-pickup' && off.flag !== 'no-drop-off');

  const withOneMoreRide = trip =>
    rides
      .filter(({ on }) => leaves(on) > trip.minute && walks[trip.stop][on.stop] < Infinity)
      .flatMap(({ on, off }) => {
        const change = walks[trip.stop][on.stop];
        const rule = rules.findLast(({ leave, board }) => leave === trip.stop && board === on.stop);
        const isInTime = trip.minute + Math.max(2, change, rule?.minutes ?? 0) <= leaves(on);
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
    underWay = distinct(underWay.filter(trip => trip.walk < Infinity));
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

function walkBetween(a, b, speed) {
  const walked = metresBetween(metres(...a), metres(...b)) * 1.25;
  return walked <= 1500 ? Math.ceil(walked / speed / 60) : Infinity;
}

const distinct = trips => [...new Map(trips.map(trip => [JSON.stringify(trip), trip])).values()];

const best = (scores, order) =>
  scores.reduce((a, b) => ((order.map(part => b[part] - a[part]).find(Boolean) ?? 0) < 0 ? b : a));

const leaves = call => call.minute + call.dwell;
