import { MODE_FILTERS, passesFilter } from '../../src/transit/modes';
import { classifyLine } from './classifyLine';

function classify({ feed = 'city', name = 'U1', routeType = 3, trip = {} }, ...rules) {
  const routeNames = ['route-7', name, 'Crosstown Line'];
  return classifyLine(
    { feed, routeNames, routeType, tripColumn: column => trip[column] ?? '' },
    rules,
  );
}

const chipsOf = kind => MODE_FILTERS.filter(filter => passesFilter(kind, filter));

describe('with no correction', () => {
  test.each([
    ['subway', [1, 12, 400, 401, 402, 699]],
    ['regionalRail', [2, 100, 106, 109, 199, 300, 399]],
    ['tram', [0, 900, 999]],
    ['ferry', [4, 1000, 1099, 1200, 1299]],
    ['cableCar', [5, 6, 7, 1300, 1499]],
    ['bus', [3, 8, 11, 13, 99, 200, 299, 700, 714, 800, 899, 1100, 1199, 1500, 1700]],
  ])('%s is the mode of the route types %j', (mode, types) => {
    expect(types.filter(routeType => classify({ routeType }).mode !== mode)).toEqual([]);
  });

  test('a bus called M5 is a bus', () => {
    expect(classify({ name: 'M5' })).toEqual({ mode: 'bus', vehicle: 'bus', replaces: null });
  });

  test.each([0, 4, 5])('route type %i shows under All alone', routeType => {
    expect(chipsOf(classify({ routeType }))).toEqual(['all']);
  });

  test('a rail replacement bus shows under Regional rail as well as Bus', () => {
    expect(chipsOf(classify({ routeType: 714 }))).toEqual(['all', 'regionalRail', 'bus']);
  });
});

describe("a definition's corrections", () => {
  test('a subway that the feed calls a bus moves to the Subway chip', () => {
    expect(chipsOf(classify({}, { route: 'U\\d', mode: 'subway' }))).toEqual(['all', 'subway']);
  });

  test('light rail under Subway keeps its own icon', () => {
    const kind = classify({ routeType: 0 }, { routeType: 0, mode: 'subway', vehicle: 'tram' });
    expect(kind).toEqual({ mode: 'subway', vehicle: 'tram', replaces: null });
  });

  test('a replacement bus shows under Bus and under the mode that it replaces', () => {
    const kind = classify({}, { route: 'U1', mode: 'bus', replaces: 'subway' });
    expect(chipsOf(kind)).toEqual(['all', 'subway', 'bus']);
  });

  test.each([
    { route: 'route-7' },
    { route: 'Crosstown .+' },
    { feed: 'city' },
    { routeType: 3 },
    { trip: { trip_headsign: 'Pier.*' } },
  ])('the rule %j applies', conditions => {
    const line = { trip: { trip_headsign: 'Pier 11' } };
    expect(classify(line, { ...conditions, mode: 'ferry' }).mode).toBe('ferry');
  });

  test.each([{ feed: 'county' }, { routeType: 0 }, { trip: { trip_headsign: 'Pier.*' } }])(
    'a rule for the right line does not apply when %j fails',
    condition => {
      expect(classify({}, { route: 'U1', ...condition, mode: 'ferry' }).mode).toBe('bus');
    },
  );

  test('each alternative of an expression must match a whole name', () => {
    expect(classify({ name: 'U12' }, { route: 'U1|U2', mode: 'subway' }).mode).toBe('bus');
  });

  test('the first rule that applies wins', () => {
    expect(classify({}, { route: 'U1', mode: 'tram' }, { mode: 'ferry' }).mode).toBe('tram');
  });
});
