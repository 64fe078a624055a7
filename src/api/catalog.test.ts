import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { fetchCatalog, packageFileName, parseCatalog } from './catalog';

const ENTRY = {
  id: 'tromso',
  name: 'Tromsø',
  plannerSupported: true,
  liveSupport: 'none',
  alertsSupported: false,
  signStyle: {
    background: '#000000',
    text: '#ffffff',
    capitals: false,
    stripe: null,
    badge: 'pill',
  },
  credits: [],
  bounds: { south: 69.6, west: 18.8, north: 69.7, east: 19.1 },
  formatVersion: 1,
  packageVersion: '2027-01-04-aaaaaaaa',
  packageSizeBytes: 4096,
  sha256: 'a'.repeat(64),
  firstDay: '2027-01-04',
  lastDay: '2027-02-07',
  startsAt: '2027-01-03T23:00:00Z',
};

const HOST = 'https://files.invalid/packages';
const hostWith = text => ({ get: jest.fn().mockResolvedValue(strToU8(text)) });
const parseWith = fields => parseCatalog({ regions: [{ ...ENTRY, ...fields }] });

test("a package's file is named after its region and version", () => {
  expect(packageFileName(ENTRY)).toBe('tromso-2027-01-04-aaaaaaaa.sqlite');
});

test('fields that a later builder adds are ignored', () => {
  expect(parseWith({ fares: true })).toEqual([ENTRY]);
});

test('a package of a newer format is still listed, so that the app can say why it is refused', () => {
  expect(parseWith({ formatVersion: 99 })).toHaveLength(1);
});

test.each([{ id: 'mars', parts: [] }, { id: 7 }, 'oslo', null])(
  'the entry %j does not hide the others',
  other => {
    expect(parseCatalog({ regions: [other, ENTRY] })).toEqual([ENTRY]);
  },
);

test.each([
  { id: '../settings' },
  { packageVersion: '1/../../settings' },
  { sha256: 'abc' },
  { packageSizeBytes: 0 },
  { lastDay: '7 Feb' },
])('an entry with %j is passed over', fields => {
  expect(parseWith(fields)).toEqual([]);
});

test.each([[null], [[ENTRY]], [{ regions: 'none' }]])(
  'JSON that is no catalogue is refused (%#)',
  json => {
    expect(() => parseCatalog(json)).toThrow('Invalid');
  },
);

test('no entry can name a file outside the folder', () => {
  const part = fc.string({ unit: fc.constantFrom(...'aaaa11-./\\%?\n'), maxLength: 4 });
  const property = fc.property(part, part, (id, packageVersion) => {
    const names = parseWith({ id, packageVersion }).map(packageFileName);
    expect(names.filter(name => !/^[a-z0-9-]+\.sqlite$/.test(name))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("the host's catalogue is read as UTF-8", async () => {
  expect(await fetchCatalog(hostWith(JSON.stringify({ regions: [ENTRY] })), HOST)).toEqual([ENTRY]);
});

test('the catalogue is asked for with a limit on its size', async () => {
  const http = hostWith('{"regions": []}');
  await fetchCatalog(http, HOST);
  expect(http.get).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${HOST}/catalog.json`,
      maxBytes: 2_000_000,
    }),
  );
});

test("it sets no header, which would override the phone's rule against caching", async () => {
  const http = hostWith('{"regions": []}');
  await fetchCatalog(http, HOST);
  expect(http.get.mock.lastCall[0]).not.toHaveProperty('headers');
});

test("a Wi-Fi network's sign-in page is not taken for an empty catalogue", async () => {
  await expect(fetchCatalog(hostWith('<html>Sign in</html>'), HOST)).rejects.toThrow('JSON');
});
