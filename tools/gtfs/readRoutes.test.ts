import { feedSettings, readTiny } from '../__tests__/support';

const routeWith = async columns => (await readTiny({ routes: { Red: columns } })).trips[0].route;

async function linesLeftBy(dropRoutes) {
  const { trips } = await readTiny({
    trips: ['r1: A 08:00, B 08:10', 'r2: A 08:00, B 08:10'],
    routes: { r1: { route_short_name: 'ICE', route_long_name: 'Intercity Express' } },
    definition: feedSettings({ dropRoutes }),
  });
  return trips.map(trip => trip.route.id);
}

test.each(['r1', 'ICE', 'Intercity .+'])('dropRoutes "%s" leaves the line out', async pattern => {
  expect(await linesLeftBy(pattern)).toEqual(['x:r2']);
});

test('dropRoutes does not match part of a name', async () => {
  expect(await linesLeftBy('IC')).toEqual(['x:r1', 'x:r2']);
});

test('a line with no name is called by its id', async () => {
  expect((await routeWith({ route_short_name: '' })).shortName).toBe('Red');
});

test.each([
  ['EE352E', '#ee352e'],
  ['#EE352E', '#ee352e'],
  ['6633', '#006633'],
  ['', null],
])('the colour "%s" is read as %s', async (text, color) => {
  expect((await routeWith({ route_color: text })).color).toBe(color);
});

test.each([
  ['route_color', 'blue', { color: null }],
  ['route_color', 'FFF', { color: null }],
  ['route_type', '42', { mode: 'bus' }],
  ['route_type', 'Bus', { mode: 'bus' }],
  ['route_type', '', { mode: 'bus' }],
])('the %s "%s" costs only its cell, and is reported', async (column, text, route) => {
  expect(await readTiny({ routes: { Red: { [column]: text } } })).toMatchObject({
    trips: [{ route }],
    warnings: [expect.stringContaining(`x.zip: routes.txt line 2: ${column} "${text}" is not`)],
  });
});

test('colours in words do not stop the build even when every line has one', async () => {
  const { trips } = await readTiny({
    trips: ['Red: A 08:00, B 08:10', 'Blue: A 08:00, B 08:10'],
    routes: { Red: { route_color: 'red' }, Blue: { route_color: 'blue' } },
  });
  expect(trips).toHaveLength(2);
});

test('a rule on a column of trips.txt makes only those trips replacement buses', async () => {
  const { trips } = await readTiny({
    trips: ['Red: A 08:00, B 08:10', ['Red: A 09:00, B 09:30', { trip_headsign: 'B (Bus)' }]],
    routes: { Red: { route_type: 2 } },
    definition: {
      modeRules: [{ trip: { trip_headsign: '.+Bus.' }, mode: 'bus', replaces: 'regionalRail' }],
    },
  });
  expect(trips.map(trip => trip.route.mode)).toEqual(['regionalRail', 'bus']);
});
