import { lightColors } from '../../theme/colors';
import { tripScene } from './tripScene';

const stop = (name, lat) => ({ name, lat, lon: 0 });
const ride = (from, to, more) => ({
  kind: 'ride',
  route: { color: '#cc0000' },
  from,
  to,
  intermediateStops: [],
  shapeSlice: [from, to].map(({ lat, lon }) => [lat, lon]),
  ...more,
});

test('a stop where the rider stays on is drawn like any other that they pass', () => {
  const legs = [
    ride(stop('Market', 0), stop('Junction', 0.02), { intermediateStops: [stop('Mill', 0.01)] }),
    ride(stop('Junction', 0.02), stop('Harbour', 0.03), { staysAboard: true }),
  ];
  const { markers } = tripScene({ legs }, lightColors);
  const radiiAt = name =>
    markers.filter(({ position }) => position.name === name).map(({ radius }) => radius);
  expect(radiiAt('Junction')).toEqual(radiiAt('Mill'));
});
