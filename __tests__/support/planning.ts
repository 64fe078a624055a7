import { MODES } from '../../src/transit/modes';
import { Planner } from '../../src/transit/planner/Planner';
import { dayAndTime } from '../../src/transit/time/format';
import { at, metres, stationOf, tinyRegion } from './tinyNetwork';

/**
 * Plans on a tiny network, leaving at 08:00 unless the request says otherwise. An end is a stop's
 * id, meaning its station, or a position in metres east and north.
 */
export async function planOn(network, from, to, request = {}) {
  const region = await tinyRegion(network);
  const { timetable } = region;
  const whole = {
    origin: await tripEnd(timetable, from),
    destination: await tripEnd(timetable, to),
    mode: 'departAt',
    time: at('08:00'),
    modes: MODES,
    walkSpeedMps: 1.3,
    ...request,
  };
  const planner = await Planner.load(region, at('08:00'));
  return { planner, request: whole, zone: timetable.info.zone, outcome: await planner.plan(whole) };
}

/** Each option as one line, under its labels. */
export async function options(...question) {
  const { outcome, zone, request } = await planOn(...question);
  return Object.fromEntries(
    (outcome.itineraries ?? []).map(trip => [
      trip.labels.join(' + '),
      oneLine(trip, zone, request.time),
    ]),
  );
}

/** The fastest trip as one line, like `walk 2 > Red A 08:05 B 08:15`. */
export async function fastest(...question) {
  return Object.values(await options(...question))[0] ?? 'no route';
}

export const arriveBy = (time, day) => ({ mode: 'arriveBy', time: at(time, day) });

export function oneLine({ legs }, zone, asked) {
  const time = instant => dayAndTime(zone, instant, asked);
  const describe = ({ kind, route, from, to, depart, arrive }) =>
    kind === 'walk'
      ? `walk ${(arrive - depart) / 60}`
      : `${route.shortName} ${from.name} ${time(depart)} ${to.name} ${time(arrive)}`;
  return legs.map(describe).join(' > ');
}

async function tripEnd(timetable, end) {
  return typeof end === 'string' ? stationOf(timetable, end) : { name: 'Door', ...metres(...end) };
}
