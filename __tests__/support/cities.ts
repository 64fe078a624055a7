import { buildSample } from '../../dev/buildSample';
import { sampleLiveSources } from '../../dev/live/addresses';
import {
  SAMPLE_POSITION,
  sampleCity,
  tinyLondon,
  tinySanDiego,
  tinySingapore,
} from '../../dev/samples';
import { HOUR, parseInstant } from '../../src/transit/time/units';
import { metres, tinyPackage } from './tinyNetwork';

/** A package, and a rider who stands in it at 08:00 local time on Friday 8 January 2027. */
function city(build, position, hoursAheadOfUtc) {
  const utcOffset = hoursAheadOfUtc * HOUR;
  const now = parseInstant('2027-01-08T08:00:00Z') - utcOffset;
  let built;
  return { position, now, utcOffset, punctualTrips: [], build: () => (built ??= build(now)) };
}

const sample = (region, ...where) => city(now => buildSample(region, now), ...where);

export const alderport = sample(sampleCity, SAMPLE_POSITION, 0);
export const london = sample(tinyLondon, { lat: 51.515, lon: -0.142 }, 0);
export const sanDiego = sample(tinySanDiego, { lat: 32.7169, lon: -117.1695 }, -8);
export const singapore = sample(tinySingapore, { lat: 1.304, lon: 103.832 }, 8);

const TRIPS = [
  'Red: Market 07:45, Mill 07:50, Junction 07:55',
  'Red: Market 08:05, Mill 08:10, Junction 08:15',
  'Red: Market 08:25, Mill 08:30, Junction 08:35',
  'Blue: Junction 08:00, Orchard 08:05, Harbour 08:10',
  'Blue: Junction 08:20, Orchard 08:25, Harbour 08:30',
  'Blue: Junction 08:40, Orchard 08:45, Harbour 08:50',
  '7: Market 08:08, Chapel 08:12, Hill 08:30',
];

const STOPS = {
  Market: [100, 0],
  Chapel: [0, 400],
  Hill: [0, 5000],
  Mill: [3000, 0],
  Junction: [6000, 0],
  Orchard: [6000, 3000],
  Harbour: [6000, 6000],
};

/**
 * A town whose trains run on time until a test says otherwise. The rider is 2 minutes from Market
 * and 7 from Chapel. Red is a subway, Blue a railway and 7 a bus. Takes `tinyNetwork`'s options.
 */
export function townWith({ trips = TRIPS, stops, routes, definition, ...rest } = {}) {
  const liveSources = sampleLiveSources('tiny').map(source => ({ ...source, feeds: ['x'] }));
  const network = {
    trips,
    stops: { ...STOPS, ...stops },
    routes: { Red: { route_type: 1 }, Blue: { route_type: 2 }, ...routes },
    places: [{ name: 'Lighthouse', ...metres(6000, 6200) }],
    definition: { name: 'Tinytown', liveSupport: 'live', liveSources, ...definition },
    ...rest,
  };
  return {
    ...city(() => tinyPackage(network), metres(0, 0), -5),
    punctualTrips: trips.map(trip => [trip].flat()[0].replace(/^(.+): \S+ ([\d:]+).*/, 'x:$1-$2')),
  };
}

export const town = townWith();
