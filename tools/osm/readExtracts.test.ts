import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { chunk } from 'es-toolkit/array';
import fc from 'fast-check';
import { street, way } from '../../__tests__/support/streets';
import { metres, tinyFeature } from '../../__tests__/support/tinyNetwork';
import { drawnExtract } from '../../dev/osm/drawnExtract';
import { writePbf } from '../../dev/osm/writePbf';
import { InputError } from '../cli/InputError';
import { silentReporter } from '../cli/Reporter';
import { readExtracts } from './readExtracts';

const STOPS = [metres(0, 0), metres(20_000, 0)];
const HIGH_STREET = street('High Street', [0, 0], [100, 0]);

const read = (...extracts) => readExtracts(extracts, STOPS, silentReporter);
const drawn = (...features) => drawnExtract('town', features.map(tinyFeature));
const fileOf = bytes => ({ name: 'town.osm.pbf', open: () => Readable.from([bytes]) });
const namesOf = elements => Array.from(elements, element => element.tags.name);

const nodes = (...ids) => ({ nodes: ids.map(id => ({ id, ...metres(id % 100), tags: {} })) });
const path = (...nodeIds) => ({ ways: [{ id: 1, tags: { highway: 'path' }, nodeIds }] });
const extractOf = (...blocks) => fileOf(writePbf(blocks));
/** The node ids of each stretch of each way. */
const stretchesOf = osm =>
  Array.from(osm.ways(), each => each.stretches().map(stretch => stretch.map(node => node.id)));

describe('what is kept', () => {
  test('a node keeps its position and tags', async () => {
    const tags = { amenity: 'cafe', name: 'Café Ørn' };
    const osm = await read(drawn(HIGH_STREET, { tags, at: [30, 40] }));
    expect([...osm.nodes()]).toMatchObject([{ ...metres(30, 40), tags }]);
  });

  test('ways can be asked for by a key, which a value does not match', async () => {
    const wall = way({ barrier: 'wall', name: 'Town Wall' }, [0, 50], [100, 50]);
    const reef = way({ reef: 'barrier', name: 'Long Reef' }, [0, 90], [100, 90]);
    const osm = await read(drawn(HIGH_STREET, wall, reef));
    expect(namesOf(osm.ways(['barrier']))).toEqual(['Town Wall']);
  });

  test('a side street out of walking range of every stop is left out', async () => {
    const osm = await read(drawn(HIGH_STREET, street('Far Lane', [9000, 0], [9100, 0])));
    expect(namesOf(osm.ways())).toEqual(['High Street']);
  });

  test('a coast is kept between the stops, and not far outside the region', async () => {
    const coast = (name, east) => way({ natural: 'coastline', name }, [east, 0], [east, 900]);
    const osm = await read(drawn(HIGH_STREET, coast('Between', 9000), coast('Beyond', 90_000)));
    expect(namesOf(osm.ways())).toEqual(['High Street', 'Between']);
  });

  test('a relation comes with its distant members', async () => {
    const members = [0, 90_000].map(east => ({ role: 'outer', ...way({}, [east, 0], [east, 90]) }));
    const osm = await read(drawn({ tags: { type: 'multipolygon' }, members }));
    expect(osm.relations[0].ways).toHaveLength(2);
  });
});

describe('extracts as they come', () => {
  test('ways may come before their nodes, and nodes in any order', async () => {
    const osm = await read(extractOf(path(1, 2, 3), nodes(3, 1), nodes(2)));
    expect(stretchesOf(osm)).toEqual([[[1, 2, 3]]]);
  });

  test('a block may be split between two reads', async () => {
    const pieces = chunk([...writePbf([nodes(1, 2), path(1, 2)])], 33).map(part =>
      Buffer.from(part),
    );
    const osm = await read({ name: 'town.osm.pbf', open: () => Readable.from(pieces) });
    expect(stretchesOf(osm)).toEqual([[[1, 2]]]);
  });

  test('ids may pass 32 bits', async () => {
    const ids = [13_000_000_001, 13_000_000_002];
    expect(stretchesOf(await read(extractOf(nodes(...ids), path(...ids))))).toEqual([[ids]]);
  });

  test('a way breaks where the extract lacks a node', async () => {
    const osm = await read(extractOf(nodes(1, 2, 4), path(1, 2, 3, 4)));
    expect(stretchesOf(osm)).toEqual([[[1, 2], [4]]]);
  });

  test('what two extracts share counts once', async () => {
    const extract = drawn(HIGH_STREET, { tags: { name: 'Pump' }, at: [5, 5] });
    const osm = await read(extract, extract);
    expect(namesOf([...osm.nodes(), ...osm.ways()])).toEqual(['Pump', 'High Street']);
  });

  test('a way that one extract cuts short comes whole from another', async () => {
    const osm = await read(
      extractOf(nodes(1, 2), path(1, 2, 3)),
      extractOf(nodes(1, 2, 3), path(1, 2, 3)),
    );
    expect(stretchesOf(osm)).toEqual([[[1, 2, 3]]]);
  });

  test('an extract that states no box has that of its nodes', async () => {
    const [box] = (await read(drawn(HIGH_STREET))).extractBounds;
    expect([box.west, box.east]).toEqual([metres(0).lon, metres(100).lon]);
  });
});

describe('a faulty extract', () => {
  test.each(['', '<?xml version="1.0"?><osm/>'])('the text %j is no PBF', async text => {
    await expect(read(fileOf(Buffer.from(text)))).rejects.toThrow(
      'town.osm.pbf: is not an OpenStreetMap extract in PBF format',
    );
  });

  test('a truncated file is said to be cut short', async () => {
    const bytes = await buffer(drawn(HIGH_STREET).open());
    await expect(read(fileOf(bytes.subarray(0, -5)))).rejects.toThrow('town.osm.pbf: is cut short');
  });

  test('an extract of somewhere else is refused, even beside a good one', async () => {
    const elsewhere = drawnExtract('far', [tinyFeature(street('Far Lane', [9000, 0], [9100, 0]))]);
    await expect(read(drawn(HIGH_STREET), elsewhere)).rejects.toThrow(
      "far.osm.pbf: covers none of the region's stops",
    );
  });

  test('no spoiled byte ends the build with anything but one line', async () => {
    const bytes = await buffer(drawn(HIGH_STREET).open());
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), (at, byte) =>
      read(fileOf(bytes.map((old, index) => (index === at ? byte : old)))).then(
        () => true,
        error => error instanceof InputError,
      ),
    );
    expect(await fc.check(property, { seed: 1, numRuns: 300 })).toMatchObject({ failed: false });
  });
});
