import fc from 'fast-check';
import {
  alertAbout,
  alertsFile,
  late,
  leaves,
  liveNetwork,
  TRIP,
  tripUpdatesFile,
  update,
} from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { isoInstant } from '../../transit/time/units';
import { createLiveFeed } from '../createLiveFeed';

const RUNS = { seed: 5, numRuns: 300 };
const UTC = isoInstant(at('08:00'));
const LOCAL = '2027-01-08 08:00:00';

const TRIP_UPDATES = tripUpdatesFile(at('08:00'), [
  update({ tripId: 'Red-08:00', startDate: '20270108', startTime: '08:00:00' }, late('A', -1)),
  update(
    { tripId: 'b', routeId: 'Red', scheduleRelationship: TRIP.added },
    leaves('A', '08:05'),
    leaves('B', '08:09'),
  ),
]);

const ALERTS = alertsFile(
  alertAbout([{ routeId: 'Red' }, { stopId: 'A' }, { trip: { tripId: 'Red-08:00' } }], '<p>Snow', {
    activePeriod: [{ start: at('07:00'), end: at('09:00') }],
  }),
);

const SOUND_ANSWERS = [
  ['gtfsRealtime', 'departures', TRIP_UPDATES],
  ['gtfsRealtime', 'alerts', ALERTS],
  [
    'tfl',
    'departures',
    [
      {
        lineId: 'Red',
        naptanId: 'A',
        destinationNaptanId: 'B',
        expectedArrival: UTC,
        timestamp: UTC,
      },
    ],
  ],
  [
    'tfl',
    'alerts',
    [
      {
        id: 'Red',
        name: 'Red',
        lineStatuses: [{ statusSeverity: 9, statusSeverityDescription: 'Delays' }],
      },
    ],
  ],
  [
    'mtr',
    'departures',
    { status: 1, curr_time: LOCAL, data: { Red: { UP: [{ time: LOCAL, dest: 'B' }] } } },
  ],
  [
    'mtr',
    'alerts',
    { ryg_status: { line: [{ line_code: 'Red', line_name: 'Red', status: 'red' }] } },
  ],
  [
    'efa',
    'departures',
    {
      version: '1',
      stopEvents: [
        {
          departureTimePlanned: UTC,
          departureTimeEstimated: UTC,
          location: { id: 'A' },
          transportation: { number: 'Red', destination: { name: 'B' } },
        },
      ],
    },
  ],
  [
    'efa',
    'alerts',
    {
      infos: {
        current: [
          {
            id: '1',
            timestamps: { validity: [{ from: UTC }] },
            infoLinks: [{ title: 'Schnee' }],
            affected: { stops: [{ id: 'A' }] },
          },
        ],
      },
    },
  ],
  [
    'lta',
    'alerts',
    { value: { Status: 2, Message: [{ Content: 'Red is late', CreatedDate: LOCAL }] } },
  ],
  [
    'metroIstanbul',
    'alerts',
    { Success: true, Data: [{ LineName: 'M7', IsActive: true, UpdateDate: LOCAL }] },
  ],
];

/** The same bytes, with a few of them changed. */
const damagedBytes = bytes =>
  fc
    .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
    .map(changes => {
      const copy = Uint8Array.from(bytes);
      changes.forEach(([index, value]) => copy.set([value], index));
      return copy;
    });

/** The same JSON, with one value at any depth swapped for anything. */
function damagedJson(json) {
  const swaps = Object.entries(json).map(([key, value]) =>
    fc
      .oneof(
        fc.jsonValue(),
        typeof value === 'object' ? damagedJson(value) : fc.constant('9999-99-99 99:99:99'),
      )
      .map(other => Object.assign(Array.isArray(json) ? [] : {}, json, { [key]: other })),
  );
  return fc.oneof(...swaps);
}

describe.each(SOUND_ANSWERS)('%s %s', (format, provides, sound) => {
  let live;
  beforeAll(async () => {
    live = await liveNetwork({
      trips: [['Red: A 08:00, B 08:10', { direction_id: 0 }]],
      source: { format, provides, feeds: format === 'metroIstanbul' ? [] : ['x'] },
    });
  });

  /** Every time that a screen would be given. */
  async function timesFrom(answer) {
    live.answer = answer;
    const feed = createLiveFeed(live.timetable, live.services);
    const { calls } = await feed.getDepartures(['x:A', 'x:B']);
    const { alerts } = await feed.getAlerts(['x:Red']);
    return [
      ...calls.flatMap(call => [call.arrivalAt, call.departureAt, call.liveUntil]),
      ...alerts.flatMap(alert => [alert.activeFrom, alert.activeTo]),
    ].filter(time => time !== null);
  }

  test('the sound answer is understood', async () => {
    expect(await timesFrom(sound)).not.toEqual([]);
  });

  test('no damage makes it reject, or give a time that cannot be shown', async () => {
    const damaged = ArrayBuffer.isView(sound) ? damagedBytes(sound) : damagedJson(sound);
    const answers = fc.oneof(
      { arbitrary: damaged, weight: 9 },
      { arbitrary: fc.uint8Array(), weight: 1 },
    );
    await fc.assert(
      fc.asyncProperty(answers, async answer => {
        const times = await timesFrom(answer);
        expect(() => times.map(isoInstant)).not.toThrow();
      }),
      RUNS,
    );
  });
});
