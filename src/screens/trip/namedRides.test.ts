import { namedRides } from './namedRides';

const rides = ['Staten Island Ferry', '1', 'Babylon Branch'].map(shortName => ({
  kind: 'ride',
  route: { shortName },
}));
const namesAt = width => namedRides(rides, width).map(ride => ride.route.shortName);

test('every line is named where there is room', () => {
  expect(namesAt(400)).toHaveLength(3);
});

test('the longest name is the first to give way', () => {
  expect(namesAt(284)).toEqual(['1', 'Babylon Branch']);
});
