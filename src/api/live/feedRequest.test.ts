import { readdirSync, readFileSync } from 'node:fs';
import { parseDefinition } from '../../../tools/region/definition';
import { feedRequest } from './feedRequest';

const MTA_FEEDS = 'https://api-endpoint.mta.info/Dataservice/mtagtfsfeeds';
const MTA = `${MTA_FEEDS}/nyct%2Fgtfs-g`;
const PLAIN = { url: 'https://operator.example/a' };
const KEYS = {
  FEED_AUCKLAND_KEY: 'at',
  FEED_LTA_KEY: 'lta',
  FEED_MTS_KEY: 'a&b',
  FEED_TFL_KEY: 'tfl',
};

const readRegion = name =>
  parseDefinition(name, JSON.parse(readFileSync(`regions/${name}`, 'utf8')));

test('a request has a time limit', () => {
  expect(feedRequest(PLAIN, {}).timeoutSeconds).toBe(8);
});

test('a request has a size limit', () => {
  expect(feedRequest(PLAIN, {}).maxBytes).toBe(25_000_000);
});

test('a key in a query is escaped', () => {
  const source = { url: 'https://realtime.sdmts.com/MTS.pb?v=2', key: 'FEED_MTS_KEY' };
  expect(feedRequest(source, KEYS).url).toBe('https://realtime.sdmts.com/MTS.pb?v=2&key=a%26b');
});

test("a key in a header joins the source's own", () => {
  const source = {
    url: 'https://datamall2.mytransport.sg/a',
    key: 'FEED_LTA_KEY',
    headers: { Accept: '*/*' },
  };
  expect(feedRequest(source, KEYS).headers).toEqual({ Accept: '*/*', AccountKey: 'lta' });
});

test.each([
  'https://operator.example/a',
  'https://realtime.sdmts.com.operator.example/a',
  'https://realtime.sdmts.com@operator.example/a',
])('a package cannot send a key to %s', url => {
  expect(feedRequest({ url, key: 'FEED_MTS_KEY' }, KEYS)).toBeNull();
});

test('London is asked without its optional key', () => {
  const source = { url: 'https://api.tfl.gov.uk/StopPoint', key: 'FEED_TFL_KEY' };
  expect(feedRequest(source, {}).url).toBe(source.url);
});

test("a mirror takes the place of the MTA's address", () => {
  const settings = { FEED_MTA_MIRROR_URL: 'https://mirror.example/mta/' };
  expect(feedRequest({ url: MTA }, settings).url).toBe('https://mirror.example/mta/nyct%2Fgtfs-g');
});

test('with no mirror set, the MTA is not called', () => {
  expect(feedRequest({ url: MTA }, {})).toBeNull();
});

test("a build with the MTA's permission sets the MTA's own address", () => {
  expect(feedRequest({ url: MTA }, { FEED_MTA_MIRROR_URL: MTA_FEEDS }).url).toBe(MTA);
});

test("with no settings, none of New York's feeds is called", () => {
  const { liveSources } = readRegion('new-york.json');
  expect(new Set(liveSources.map(source => feedRequest(source, {})))).toEqual(new Set([null]));
});

test('a mirror without https is not called', () => {
  expect(feedRequest({ url: MTA }, { FEED_MTA_MIRROR_URL: 'http://mirror.example' })).toBeNull();
});

test.each(readdirSync('regions').filter(name => name.endsWith('.json')))(
  'with every setting made, %s can call all that its flags promise',
  name => {
    const region = readRegion(name);
    const settings = { ...KEYS, FEED_MTA_MIRROR_URL: 'https://mirror.example' };
    const provided = (region.liveSources ?? []).map(
      source => feedRequest(source, settings) && source.provides,
    );
    const promised = [
      region.liveSupport === 'live' && 'departures',
      region.alertsSupported && 'alerts',
    ];
    expect(new Set(provided)).toEqual(new Set(promised.filter(Boolean)));
  },
);
