import { tinyGtfs } from '../../__tests__/support/tinyNetwork';
import { definitionWith, ONE_TRIP } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { memorySource } from '../gtfs/GtfsSource';
import { buildRegionPackage } from './buildRegionPackage';

afterEach(() => jest.useRealTimers());

test.each([
  ['America/Los_Angeles', '2027-01-03'],
  ['Asia/Tokyo', '2027-01-04'],
])("with no first day given, a package for %s starts on that zone's date", async (zone, day) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T02:00:00Z'), advanceTimers: true });
  const tables = { 'agency.txt': [{ agency_name: 'Tiny', agency_timezone: zone }] };
  const open = async () => memorySource('x.zip', tinyGtfs({ trips: ONE_TRIP, tables }));
  const sources = { feeds: [{ name: 'x', open }], extracts: [] };
  const { entry } = await buildRegionPackage(
    { definition: definitionWith({}), sources },
    silentReporter,
  );
  expect(entry.firstDay).toBe(day);
});
