import { expect, test } from './fixtures';

test('a rider with no signal frames the walk to their stop, and drags the map', async ({
  rider,
  page,
}) => {
  await rider.onboard();
  await rider.launch({ offline: '' });
  await rider.planTo('Alderport Lighthouse');
  await rider.tap(/Fastest/);
  await rider.tap(/^Show the walk to /);

  const street = page.getByTestId('map-label').filter({ hasText: 'Warden St' });
  const left = async () => (await street.boundingBox())?.x;
  await expect(page.getByTestId('map-scale')).toHaveText(/^(50 m|200 ft)$/);
  // This waits for the name to stop moving.
  await street.scrollIntoViewIfNeeded();
  const before = await left();

  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(220, 200, { steps: 10 });
  await expect.poll(left).toBeGreaterThan(before + 30);
});
