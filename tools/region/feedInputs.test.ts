import { readdirSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { definitionWith, recordingReporter, scratchFolder, zipOf } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { feedsFromDefinition, feedsFromFiles } from './feedInputs';

const byHand = scratchFolder();
const scratch = scratchFolder();

const BUS = { name: 'bus', url: 'https://operator.invalid/gtfs.zip' };
const FERRY = { name: 'ferry', fetchByHand: 'Ask at the pier.' };

const feedZip = calls => zipOf({ 'stop_times.txt': calls });
const callsOf = async feed => text((await feed.open()).open('stop_times.txt'));

let host;
beforeEach(() => {
  host = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(feedZip('downloaded')));
});
afterEach(() => host.mockRestore());

describe("a definition's sources", () => {
  const sources = (...feeds) =>
    feedsFromDefinition(definitionWith({ feeds }), {
      byHand: byHand.path(),
      scratch: scratch.path(),
    });

  test('a feed fetched by hand is read from its folder while the others are downloaded', async () => {
    byHand.write('ferry.zip', feedZip('by hand'));
    expect(await Promise.all(sources(BUS, FERRY).map(callsOf))).toEqual(['downloaded', 'by hand']);
  });

  test('a missing by-hand feed says at once where it goes and where to get it', () => {
    expect(() => sources(BUS, FERRY)).toThrow(
      `${byHand.path('ferry.zip')}: is missing, and has to be fetched by hand. Ask at the pier.`,
    );
  });

  test('a download is off the disk before its tables are read', async () => {
    await sources(BUS)[0].open();
    expect(readdirSync(scratch.path())).toEqual([]);
  });

  test('a refused download names the address and the status', async () => {
    host.mockResolvedValue(new Response('Gone', { status: 404 }));
    await expect(sources(BUS)[0].open()).rejects.toThrow(
      `bus.zip: could not be downloaded from ${BUS.url} (status 404)`,
    );
  });

  test('a failed connection names its cause', async () => {
    host.mockRejectedValue(new TypeError('fetch failed', { cause: new Error('ECONNREFUSED') }));
    await expect(sources(BUS)[0].open()).rejects.toThrow('(ECONNREFUSED)');
  });

  test('a region with no sources asks for a definition or a zip', () => {
    expect(() => sources()).toThrow('regions/tiny.json: is missing or names no feeds');
  });
});

describe('zips on the command line', () => {
  const zip = name => scratch.write(name, feedZip(''));
  const given = (...files) => feedsFromFiles(definitionWith({}), files, silentReporter);

  test('each feed is named after its file', () => {
    expect(given(zip('city-bus.zip'))[0].name).toBe('city-bus');
  });

  test('a missing file is refused before any feed is read', () => {
    expect(() => given(zip('bus.zip'), scratch.path('lost.zip'))).toThrow(
      'lost.zip: there is no such file',
    );
  });

  test('two zips of one name are refused', () => {
    expect(() => given(zip('gtfs.zip'), byHand.write('gtfs.zip', ''))).toThrow('a name of its own');
  });

  test('a zip that the definition does not know is reported', () => {
    const reporter = recordingReporter();
    feedsFromFiles(definitionWith({ feeds: [BUS] }), [zip('bus.zip'), zip('gtfs.zip')], reporter);
    expect(reporter.warnings).toEqual([expect.stringContaining('has no feed "gtfs"')]);
  });
});
