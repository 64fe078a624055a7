import { tinyNetwork } from '../../__tests__/support/tinyNetwork';

async function linesOf(routeType) {
  const { routes } = await tinyNetwork({
    trips: ['L1: A 08:00, B 08:10', 'L1: Y 09:00, Z 09:20'],
    routes: { L1: { route_type: routeType } },
    stops: {
      A: [0, 0, { vehicle_type: 100 }],
      Y: [50, 0, { vehicle_type: 700 }],
      Z: [3000, 0, { vehicle_type: 3 }],
    },
  });
  return routes;
}

test('a trip of a rail line that calls at bus stops is a replacement bus', async () => {
  expect(await linesOf(100)).toMatchObject([
    { id: 'x:L1', vehicle: 'regionalRail', replaces: null },
    { id: 'x:L1', mode: 'bus', vehicle: 'bus', replaces: 'regionalRail' },
  ]);
});

test('a tram that calls at bus stops is still a tram', async () => {
  expect(await linesOf(900)).toMatchObject([{ vehicle: 'tram' }]);
});
