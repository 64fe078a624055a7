import { text } from 'node:stream/consumers';
import { localHost, sends } from '../__tests__/localHost';
import { definitionWith, recordingReporter, scratchFolder, zipOf } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { downloadedSources, givenSources, sourcesInFolder } from './regionSources';

const folder = scratchFolder();
const elsewhere = scratchFolder();
const host = localHost();

const bus = () => ({ name: 'bus', url: host.url() });
const FERRY = { name: 'ferry', fetchByHand: 'Ask at the pier.' };

const feedZip = calls => zipOf({ 'stop_times.txt': calls });
const callsOf = ({ feeds }) =>
  Promise.all(feeds.map(async feed => text((await feed.open()).open('stop_times.txt'))));

beforeEach(() => {
  host.answers = [sends(feedZip('downloaded'))];
});

describe("a definition's sources", () => {
  const sources = (...feeds) =>
    downloadedSources(definitionWith({ feeds }), folder.path(), silentReporter);

  test('a feed fetched by hand is read from the folder while the others are downloaded', async () => {
    folder.write('ferry.zip', feedZip('by hand'));
    expect(await callsOf(await sources(bus(), FERRY))).toEqual(['downloaded', 'by hand']);
  });

  test('a missing by-hand feed says where it goes and where to get it, before any download', async () => {
    await expect(sources(bus(), FERRY)).rejects.toThrow(
      `${folder.path('ferry.zip')}: is missing, and has to be fetched by hand. Ask at the pier.`,
    );
    expect(host.requests).toEqual([]);
  });

  test('a region with no sources asks for a definition or a zip', async () => {
    await expect(sources()).rejects.toThrow('regions/tiny.json: is missing or names no feeds');
  });
});

describe("a definition's extracts", () => {
  const definition = () =>
    definitionWith({ feeds: [FERRY], extracts: [host.url('state.osm.pbf')] });
  const contentsOf = ({ extracts }) => Promise.all(extracts.map(extract => text(extract.open())));

  beforeEach(() => {
    folder.write('ferry.zip', feedZip(''));
    host.answers = [sends('downloaded')];
  });

  test('an extract is downloaded like a feed', async () => {
    const sources = await downloadedSources(definition(), folder.path(), silentReporter);
    expect(await contentsOf(sources)).toEqual(['downloaded']);
  });

  test('a given extract is used in place of a download', async () => {
    const osm = [elsewhere.write('town.osm.pbf', 'given')];
    const sources = await downloadedSources(definition(), folder.path(), silentReporter, osm);
    expect([await contentsOf(sources), host.requests]).toEqual([['given'], []]);
  });

  test('in a folder of sources, the extract is named after the region', async () => {
    folder.write('tiny.osm.pbf', 'in the folder');
    const sources = sourcesInFolder(definition(), folder.path(), silentReporter);
    expect(await contentsOf(sources)).toEqual(['in the folder']);
  });

  test('a folder of sources with no extract gives a warning', () => {
    const reporter = recordingReporter();
    sourcesInFolder(definition(), folder.path(), reporter);
    expect(reporter.warnings).toEqual([expect.stringContaining('so the region has no streets')]);
  });
});

describe('sources in a folder', () => {
  const sources = () =>
    sourcesInFolder(definitionWith({ feeds: [bus()] }), folder.path(), silentReporter);

  test('a feed with an address is read from the folder, not downloaded', async () => {
    folder.write('bus.zip', feedZip('in the folder'));
    expect(await callsOf(sources())).toEqual(['in the folder']);
  });

  test('a feed that the folder lacks is refused by name', () => {
    expect(sources).toThrow(`${folder.path('bus.zip')}: there is no such file`);
  });
});

describe('zips on the command line', () => {
  const zip = name => folder.write(name, feedZip(''));
  const given = (...zips) => givenSources(definitionWith({}), { zips }, silentReporter).feeds;

  test('each feed is named after its file', () => {
    expect(given(zip('city-bus.zip'))[0].name).toBe('city-bus');
  });

  test('a missing file is refused before any feed is read', () => {
    expect(() => given(zip('bus.zip'), folder.path('lost.zip'))).toThrow(
      'lost.zip: there is no such file',
    );
  });

  test('two zips of one name are refused', () => {
    expect(() => given(zip('gtfs.zip'), elsewhere.write('gtfs.zip', ''))).toThrow(
      'a name of its own',
    );
  });

  test('a zip that the definition does not know is reported', () => {
    const reporter = recordingReporter();
    const zips = [zip('bus.zip'), zip('gtfs.zip')];
    givenSources(definitionWith({ feeds: [bus()] }), { zips }, reporter);
    expect(reporter.warnings).toEqual([expect.stringContaining('has no feed "gtfs"')]);
  });
});
