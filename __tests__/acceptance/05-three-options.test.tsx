import { launch } from '../support/app';
import { alderport } from '../support/cities';
import { arrivalOf, options, planTo } from '../support/rider';

test.each(["Otter's Reach", 'Dunlin Road'])(
  '%s has three options, and Fastest arrives first',
  async destination => {
    await launch(alderport);
    await planTo(destination);

    const labels = options().map(option => option.split(', leave')[0]);
    const arrivals = options().map(arrivalOf);
    expect(labels).toEqual(['Fastest', 'Fewest changes', 'Least walking']);
    expect(arrivals[0]).toBe([...arrivals].sort()[0]);
  },
);
