import * as v from 'valibot';
import { MODES } from '../modes';

export const expressionSchema = v.pipe(
  v.string(),
  v.check(isExpression, 'Expected a regular expression'),
);

const entries = {
  format: v.picklist(['gtfsRealtime', 'tfl', 'mtr', 'efa', 'lta', 'metroIstanbul']),
  provides: v.picklist(['departures', 'alerts']),
  /** For a service that is asked stop by stop, the part that every request starts with. */
  url: v.pipe(v.string(), v.regex(/^https:\/\/[\w.-]+\/[^\s#]*$/, 'Expected an https address')),

  /** The timetable feeds whose ids it uses. None for alerts about lines that the package lacks. */
  feeds: v.array(v.string()),
  /** These three narrow the routes that it covers. `routes` is for a whole `route_id`. */
  routes: v.optional(expressionSchema),
  modes: v.optional(v.array(v.picklist(MODES))),
  /** By the operator's own code for a line: its whole `route_id`, short name or long name. */
  lines: v.optional(v.record(v.string(), expressionSchema)),
  /** The operator's own code for a station, by the code in its stops' ids, where the two differ. */
  stationCodes: v.optional(v.record(v.string(), v.string())),

  /** How GTFS-Realtime trips are found in the timetable. `tripId` when left out. */
  match: v.optional(
    v.picklist([
      'tripId',
      'tripIdAndSequence',
      'tripIdOrPlannedTime',
      'trainNumber',
      'startTime',
      'originTime',
      'nearestTime',
    ]),
  ),
  /** A timetabled train that it leaves out is not coming, and a trip lists all of its coming stops. */
  listsEveryTrain: v.optional(v.boolean()),
  /** How far ahead that holds even where it lists no train at all. */
  promisedMinutes: v.optional(v.pipe(v.number(), v.minValue(1), v.maxValue(90))),

  /** The least time between two requests. */
  refreshSeconds: v.optional(v.pipe(v.number(), v.minValue(10), v.maxValue(600))),
  timeoutSeconds: v.optional(v.pipe(v.number(), v.minValue(1), v.maxValue(30))),
  /** The name of the setting that holds the operator's key. */
  key: v.optional(v.pipe(v.string(), v.regex(/^FEED_\w+$/, 'Expected a name like FEED_MTS_KEY'))),
  headers: v.optional(v.record(v.string(), v.string())),
};

export const liveSourceSchema = v.strictObject(entries);

/** One address that an operator publishes live times or alerts at. */
export type LiveSource = v.InferOutput<typeof liveSourceSchema>;

/** A package can be newer than the app, so sources that it cannot understand are passed over. */
export function knownSources(sources: readonly unknown[]): LiveSource[] {
  return sources.flatMap(source => {
    const known = v.safeParse(v.object(entries), source);
    return known.success ? [known.output] : [];
  });
}

function isExpression(text: string): boolean {
  try {
    RegExp(text);
    return true;
  } catch {
    return false;
  }
}
