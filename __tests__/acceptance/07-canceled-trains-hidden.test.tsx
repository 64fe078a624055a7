import { launch, pass } from '../support/app';
import { town } from '../support/cities';
import { departures, openStation } from '../support/rider';

test('a train that the feed cancels leaves the board', async () => {
  const phone = await launch(town);
  expect(departures('Red')).toContain('Red to Junction in 5 minutes, live');

  phone.operator.setTrip('x:Red-08:05', 'canceled');
  await pass(30);
  expect(departures('Red')).toEqual(['Red to Junction in 24 minutes, live']);
});

test('it is missing from Stop detail too', async () => {
  await launch(town, { trips: { 'x:Red-08:05': 'canceled' } });
  await openStation('Market');
  expect(departures('Red')).toEqual(['Red to Junction in 25 minutes, live']);
});
