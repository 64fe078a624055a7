import { range } from 'es-toolkit/math';
import { at } from '../../../../__tests__/support/tinyNetwork';
import { MINUTE } from '../../time/units';
import { arrivalAt, runsUnderWay, tripNumberOf } from '../../timetable/runs';

// What really happens to each vehicle, kept apart from anything that the app works out.

/** One for each run of a timetable that has one run a line, in the order that they start. */
export async function readVehicles(timetable) {
  const { calendar, patternCount } = timetable.info;
  const vehicles = [];
  for (const pattern of await timetable.patterns(range(patternCount))) {
    const [run] = runsUnderWay(calendar, pattern, at('08:00'), at('10:00'));
    const [{ id: tripId }] = await timetable.tripNames([tripNumberOf(run)]);
    const stops = await timetable.namedStops([...pattern.stops]);
    const calls = stops.map((stop, call) => ({ stop, time: arrivalAt(run, call) }));
    vehicles.push({ run, tripId, calls });
  }
  return vehicles.sort((a, b) => a.run.start - b.run.start);
}

/** A mishap changes only the calls that are still ahead. The last one is never skipped. */
export function afterMishap(vehicle, { heldMinutes = 0, skippedCall, cancels }, now) {
  const calls = vehicle.calls.map((call, index) => {
    const isSkipped = call.isSkipped || (index === skippedCall && call !== vehicle.calls.at(-1));
    return call.time > now ? { ...call, time: call.time + heldMinutes * MINUTE, isSkipped } : call;
  });
  return { ...vehicle, calls, isCanceled: vehicle.isCanceled || (cancels && calls[0].time > now) };
}

export const makesCall = (vehicle, call) => !vehicle.isCanceled && !call.isSkipped;

/** What a truthful feed says about a vehicle. */
export function liveCallsOf({ run, tripId, calls, isCanceled }, now) {
  return calls.map(({ stop, time, isSkipped }, call) => {
    const status =
      (isCanceled && 'canceled') || (time < now && 'passed') || (isSkipped && 'skipped') || 'live';
    const predicted = status === 'live' ? time : null;
    const times = { arrivalAt: predicted, departureAt: predicted, liveUntil: now };
    return { stopId: stop.id, tripId, runCall: { run, call }, status, ...times };
  });
}
