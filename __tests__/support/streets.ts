import { metres, tinyRegion } from './tinyNetwork';

/** A way through some spots, each `[east, north]` in metres. */
export const way = (tags, ...line) => ({ tags, line });

export const street = (name, ...line) => way({ highway: 'residential', name }, ...line);

/** A street on each bank of a river that is 300 m wide, with no bridge. */
export const RIVER_BANKS = [
  street('North Quay', [-1000, 150], [0, 150], [400, 150], [700, 150], [1000, 150]),
  street('South Quay', [-1000, -150], [0, -150], [400, -150], [700, -150], [1000, -150]),
];

/** A way over that river, 0, 400 or 700 m east. */
export const crossing = (east, tags = { highway: 'footway', bridge: 'yes', name: 'Toll Bridge' }) =>
  way(tags, [east, 150], [east, 0], [east, -150]);

/** The ground of a package that was built with these features. */
export async function groundOf(osm) {
  const trips = ['Red: A 08:00, B 08:10'];
  return (await tinyRegion({ trips, stops: { A: [0, 0] }, osm })).ground;
}

/** The length of a walk to the nearest 25 m, or null where there is none. */
export async function walkedMetres(osm, from, to) {
  const walks = await (await groundOf(osm)).walksFrom([metres(...from)]);
  const length = walks.metresTo(metres(...to));
  return length && Math.round(length / 25) * 25;
}
