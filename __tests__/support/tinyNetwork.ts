import Papa from 'papaparse';
import initSqlJs from 'sql.js';
import { drawnExtract } from '../../dev/osm/drawnExtract';
import { openPackage } from '../../src/storage/package/openPackage';
import { longitudeScale, METRES_PER_DEGREE } from '../../src/transit/geo';
import { parseDay } from '../../src/transit/time/units';
import { silentReporter } from '../../tools/cli/Reporter';
import { memorySource } from '../../tools/gtfs/GtfsSource';
import { buildPackage } from '../../tools/package/buildPackage';
import { defaultDefinition, parseDefinition } from '../../tools/region/definition';
import { sqlJsDatabase } from '../../tools/sqlite/sqlJsDatabase';

const CENTRE = { lat: 40.7, lon: -74 };
const OUT_OF_WALKING_RANGE = 5000;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** A position so many metres east and north of the network's centre. */
export const metres = (east, north = 0) => ({
  lat: Number((CENTRE.lat + north / METRES_PER_DEGREE).toFixed(6)),
  lon: Number((CENTRE.lon + east / METRES_PER_DEGREE / longitudeScale(CENTRE.lat)).toFixed(6)),
});

/** A New York winter time, on Friday 8 January 2027 unless another day is given. */
export const at = (time, day = '2027-01-08') => Date.parse(`${day}T${time}-05:00`) / 1000;

/**
 * A few trips, put through the real builder and opened as the app opens a package.
 *
 *     tinyRegion({ trips: ['Red: A 08:00, B 08:10/08:12, C 08:20'] })
 *
 * - `trips`: a call is a stop and a time (`-` for none), then perhaps `no-pickup`, `no-drop-off` or
 *   `must-book`.
 *   Give `['Red: ...', { service_id: 'friday' }]` to set columns of trips.txt. Trips run daily, and
 *   their ids are like `x:Red-08:00`.
 * - `stops`: `{ B: [300, 0, { stop_name: 'Pier' }] }` places a stop in metres and sets its columns.
 *   Stops that are not placed lie out of walking range of everything.
 * - `routes`: `{ Red: { route_type: 1 } }` sets a line's columns. Lines are buses otherwise.
 * - `tables`: further GTFS tables, as lists of rows.
 * - `osm`: the features of an extract, placed in metres: `{ tags, at: [0, 50] }`,
 *   `{ tags, line: [[0, 0], [90, 0]] }` or `{ tags, members: [{ role: 'outer', line }] }`.
 * - `otherFeeds`: `{ y: { trips } }` adds feeds beside this one, which is named `x`.
 * - `definition`, `places` and `firstDay` go to the builder.
 */
export async function tinyRegion(network) {
  const { bytes } = await tinyPackage(network);
  return openPackage(sqlJsDatabase(await initSqlJs(), bytes));
}

/** The timetable alone of a `tinyRegion`. */
export const tinyNetwork = async network => (await tinyRegion(network)).timetable;

export function tinyPackage({
  definition = {},
  places = [],
  osm,
  otherFeeds = {},
  firstDay = '2027-01-04',
  ...network
}) {
  return buildPackage(
    {
      definition: parseDefinition('tiny.json', { ...defaultDefinition('tiny'), ...definition }),
      feeds: Object.entries({ x: network, ...otherFeeds }).map(([name, feed]) => ({
        name,
        open: async () => memorySource(`${name}.zip`, tinyGtfs(feed)),
      })),
      extracts: osm && [drawnExtract('tiny', osm.map(tinyFeature))],
      places,
      firstDay: parseDay(firstDay),
    },
    silentReporter,
  );
}

/** A feature that is placed in metres, as `drawnExtract` takes it. */
export function tinyFeature({ tags, at: spot, line, members }) {
  const placed = spots => spots.map(([east, north]) => metres(east, north));
  if (members) {
    return { tags, members: members.map(member => ({ ...member, line: placed(member.line) })) };
  }
  return line ? { tags, line: placed(line) } : { tags, at: metres(...spot) };
}

/** The CSV text of each table. */
export function tinyGtfs({ trips, stops = {}, routes = {}, tables = {} }) {
  const parsed = trips.map(parseTrip);
  const calls = parsed.flatMap(trip => trip.calls);
  const stopIds = new Set([...calls.map(call => call.stop_id), ...Object.keys(stops)]);
  const routeIds = new Set(parsed.map(trip => trip.row.route_id));

  const rows = {
    'agency.txt': [{ agency_name: 'Tiny Transit', agency_timezone: 'America/New_York' }],
    'calendar.txt': ['daily', ...WEEKDAYS].map(calendarRow),
    'routes.txt': [...routeIds].map(id => ({
      route_id: id,
      route_short_name: id,
      route_type: 3,
      ...routes[id],
    })),
    'stops.txt': [...stopIds].map((id, index) => {
      const [east, north, columns] = stops[id] ?? [
        index * OUT_OF_WALKING_RANGE,
        10 * OUT_OF_WALKING_RANGE,
      ];
      const { lat, lon } = metres(east, north);
      return { stop_id: id, stop_name: id, stop_lat: lat, stop_lon: lon, ...columns };
    }),
    'trips.txt': parsed.map(trip => trip.row),
    'stop_times.txt': calls,
    ...tables,
  };
  return Object.fromEntries(Object.entries(rows).map(([name, list]) => [name, toCsv(list)]));
}

/** The station that holds a stop of a tiny network. */
export async function stationOf(timetable, stopId) {
  const [station] = await timetable.stationsByStopId([`x:${stopId}`]);
  return station;
}

function parseTrip(trip) {
  const [text, columns] = [trip].flat();
  const [route, callTexts] = text.split(': ');
  const words = callTexts.split(', ').map(call => call.split(' '));
  const row = {
    trip_id: `${route}-${words[0][1]}`,
    route_id: route,
    service_id: 'daily',
    ...columns,
  };
  const calls = words.map(([stop, times, ...flags], index) => {
    const [arrival, departure = arrival] = times.replace('-', '').split('/');
    return {
      trip_id: row.trip_id,
      stop_id: stop,
      stop_sequence: index + 1,
      arrival_time: withSeconds(arrival),
      departure_time: withSeconds(departure),
      pickup_type: flags.includes('must-book') ? 2 : Number(flags.includes('no-pickup')),
      drop_off_type: Number(flags.includes('no-drop-off')),
    };
  });
  return { row, calls };
}

const withSeconds = time => time.replace(/^\d+:\d+$/, '$&:00');

function calendarRow(service) {
  const days = WEEKDAYS.map(day => [day, Number(service === 'daily' || service === day)]);
  return {
    service_id: service,
    ...Object.fromEntries(days),
    start_date: '20200101',
    end_date: '20391231',
  };
}

function toCsv(rows) {
  return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))], newline: '\n' });
}
