import { launch, restart } from '../support/app';
import { townWith } from '../support/cities';
import {
  choose,
  departures,
  findStop,
  heading,
  openTab,
  options,
  planTo,
  tap,
  text,
  toggle,
} from '../support/rider';
import { at } from '../support/tinyNetwork';

const ENDED = 'Metro timetable ended 12 Jan';
const now = at('08:00', '2027-01-14');

/** The buses never end. The subway has an operator of its own, and runs on the dates given. */
function townWithSubwayOn(dates, firstDay) {
  const subway = {
    trips: ['Red: Market 08:05, Mill 08:10'],
    stops: { Market: [100, 0] },
    routes: { Red: { route_type: 1 } },
    tables: {
      'agency.txt': [{ agency_name: 'Metro', agency_timezone: 'America/New_York' }],
      'calendar_dates.txt': dates.map(date => ({ service_id: 'dated', date, exception_type: 1 })),
      'trips.txt': [{ trip_id: 'Red-08:05', route_id: 'Red', service_id: 'dated' }],
    },
  };
  return townWith({ trips: ['7: Chapel 08:12, Hill 08:30'], otherFeeds: { subway }, firstDay });
}

describe('two days after the subway has ended, in a package that runs for weeks yet', () => {
  let phone;
  beforeEach(async () => {
    const city = townWithSubwayOn(['20270104', '20270112'], '2027-01-04');
    phone = await launch(city, { now, connection: 'metered' });
  });

  test('the Subway chip names the timetable as the cause', async () => {
    await choose('Subway');
    expect(heading('No timetable for today')).toBeOnTheScreen();
  });

  test('a subway station names the timetable as the cause', async () => {
    await findStop('Market');
    expect(text(`${ENDED}. Services may well be running.`)).toBeOnTheScreen();
  });

  describe('a plan with the buses off', () => {
    beforeEach(async () => {
      await planTo('Hill');
      await toggle('Bus');
    });

    test('names the timetable as the cause', () => {
      expect(text(/^The timetable of an operator/)).toBeOnTheScreen();
    });

    test('offers the modes that are off', async () => {
      await tap('Use all modes');
      expect(options()).toHaveLength(1);
    });
  });

  test('Settings does not call the city valid', async () => {
    await openTab('Settings');
    expect(text(/Valid to/)).toBeNull();
    expect(text(ENDED)).toBeOnTheScreen();
  });

  test('an update that brings it back is fetched on mobile data', async () => {
    phone.hosted[0] = await townWithSubwayOn(['20270111', '20270114'], '2027-01-11').build();
    await restart();
    expect(departures('Red')).toHaveLength(1);
  });
});
