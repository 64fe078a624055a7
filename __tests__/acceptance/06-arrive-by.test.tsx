import { launch } from '../support/app';
import { alderport, town } from '../support/cities';
import { arrivalOf, options, planTo, text } from '../support/rider';

test('arriving by 09:00, every option arrives at or before 09:00', async () => {
  await launch(alderport);
  await planTo("Otter's Reach", { when: ['Arrive by', '2027-01-08 09:00'] });

  expect(text(/Arrive by 09:00/)).toBeOnTheScreen();
  expect(options()).not.toHaveLength(0);
  expect(options().filter(option => arrivalOf(option) > '09:00')).toEqual([]);
});

test('the trip offered is the last one that is in time', async () => {
  await launch(town);
  await planTo('Harbour', { when: ['Arrive by', '2027-01-08 09:00'] });
  expect(options()).toEqual([expect.stringContaining('leave 08:23, arrive 08:50')]);
});
