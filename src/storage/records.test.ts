import { omit } from 'es-toolkit/object';
import { loadRecords } from './records';

// Riders' phones hold records like these. Never edit them: a later release must still open them.

const MARKET = { id: 'x:1', name: 'Market', otherName: null, platform: null, lat: 40.7, lon: -74 };
const MILL = { id: 'x:2', name: 'Mill', otherName: 'Mühle', platform: '2', lat: 40.8, lon: -74 };
const HOME = { name: 'Current location', lat: 40.699, lon: -74 };

const FORMAT_1 = {
  settings: {
    hasSeenWelcome: true,
    selectedRegionId: 'tiny',
    walkSpeedMps: 1.5,
    showStreetMap: true,
    filterByRegion: { tiny: 'regionalRail' },
  },
  pins: [{ regionId: 'tiny', stopId: 'x:1', name: 'Market', lat: 40.7, lon: -74, createdAt: 1 }],
  followedLines: [{ regionId: 'tiny', routeId: 'x:Red', agencyId: '', name: 'Red', createdAt: 1 }],
  alerts: [
    {
      regionId: 'tiny',
      fetchedAt: 2,
      alerts: [
        {
          id: 'x:works',
          regionId: 'tiny',
          routeIds: ['x:Red'],
          stopIds: ['x:1'],
          header: 'Works',
          body: 'Use the side door.',
          severity: 'warning',
          activeFrom: 1,
          activeTo: null,
          fetchedAt: 2,
        },
      ],
    },
  ],
  packages: [
    {
      id: 'tiny',
      name: 'Tinytown',
      plannerSupported: true,
      liveSupport: 'live',
      alertsSupported: true,
      signStyle: {
        background: '#18211d',
        text: '#ffffff',
        capitals: false,
        stripe: { place: 'top', color: 'line' },
        badge: 'rounded',
      },
      credits: ['Invented.'],
      bounds: { south: 40.7, west: -74, north: 40.8, east: -73.9 },
      formatVersion: 1,
      packageVersion: '2027-01-04-abababab',
      packageSizeBytes: 1000,
      sha256: 'ab'.repeat(32),
      firstDay: '2027-01-04',
      lastDay: '2027-02-07',
      startsAt: '2027-01-04T05:00:00Z',
      downloadedAt: 1,
    },
  ],
  followedTrip: {
    regionId: 'tiny',
    request: {
      origin: { name: 'Door', lat: 40.7, lon: -74 },
      destination: { name: 'Mill', lat: 40.8, lon: -74, stops: [{ lat: 40.8, lon: -74 }] },
      mode: 'departAt',
      time: 0,
      modes: ['subway', 'regionalRail', 'tram', 'bus', 'ferry', 'cableCar'],
      walkSpeedMps: 1.3,
      boardFrom: 120,
      avoid: [],
    },
    news: [{ depart: 120, arrive: 660, isCanceled: false, canceledStopIds: [], isDeleted: false }],
    scheduled: { 'ride-0': 540 },
    itinerary: {
      id: 'walk@0-120 x:t@120-600',
      labels: ['fastest', 'fewestChanges', 'leastWalking'],
      departAt: 0,
      arriveAt: 600,
      changes: 0,
      walkSeconds: 120,
      legs: [
        { kind: 'walk', from: HOME, to: HOME, depart: 0, arrive: 120, shapeSlice: [[40.7, -74]] },
        {
          kind: 'ride',
          route: {
            id: 'x:Red',
            agencyId: '',
            routeType: 1,
            shortName: 'Red',
            longName: '',
            color: '#d6312b',
            mode: 'subway',
            vehicle: 'tram',
            replaces: null,
          },
          tripId: 'x:t',
          headsign: 'Mill',
          from: MARKET,
          to: MILL,
          depart: 120,
          arrive: 600,
          changeSeconds: 0,
          intermediateStops: [{ ...MARKET, arrive: 300 }],
          shapeSlice: [[40.8, -74]],
        },
      ],
    },
  },
};

const OPENED = {
  ...FORMAT_1,
  alerts: FORMAT_1.alerts.map(cached => omit(cached, ['fetchedAt'])),
  followedTrip: {
    ...omit(FORMAT_1.followedTrip, ['news']),
    reports: { 'x:t': { arriveDelay: 60 } },
  },
};

async function read(damage = {}) {
  const get = async key => {
    const name = key.replace('whistlestop.', '');
    return damage[name] ?? JSON.stringify({ formatVersion: 1, value: FORMAT_1[name] });
  };
  const records = await loadRecords({ get });
  return Object.fromEntries(Object.entries(records).map(([name, record]) => [name, record.get()]));
}

test.each(Object.keys(FORMAT_1))('the %s record of format 1 still opens', async name => {
  expect((await read())[name]).toMatchObject(OPENED[name]);
});

test('one damaged record does not cost the others', async () => {
  expect(await read({ pins: '{"formatVer' })).toMatchObject({ ...OPENED, pins: [] });
});

test('one impossible setting goes back to its default, and the others stay', async () => {
  const value = { ...FORMAT_1.settings, walkSpeedMps: 0 };
  const { settings } = await read({ settings: JSON.stringify({ formatVersion: 1, value }) });
  expect(settings).toMatchObject({ ...value, walkSpeedMps: 1.3 });
});
