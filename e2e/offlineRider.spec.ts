import { expect, test } from './fixtures';

const OFFLINE = { offline: '' };

test('a first launch with no signal says that a city needs a connection', async ({ rider }) => {
  await rider.launch(OFFLINE);
  await rider.tap('Use my location');
  await expect(rider.text('Downloading a city needs a connection.')).toBeVisible();
});

test.describe('with a city downloaded', () => {
  test.beforeEach(async ({ rider }) => {
    await rider.onboard();
    await rider.launch(OFFLINE);
  });

  test('Nearby says that its times are the timetable’s', async ({ rider }) => {
    await expect(rider.text('Timetable times – offline')).toBeVisible();
  });

  test('every departure is tagged as scheduled', async ({ rider }) => {
    await expect(rider.text('scheduled').first()).toBeVisible();
    await expect(rider.text('live')).toHaveCount(0);
  });

  test('a trip is planned with the network cut', async ({ rider, page, context }) => {
    await expect(rider.stations().first()).toBeVisible();
    // A phone has its fonts built in, but the preview has to fetch them.
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await rider.planTo('Airport Terminal');
    await expect(rider.button(/^Fastest/)).toBeVisible();
  });

  test('underground, with no position, a trip starts from a typed station', async ({ rider }) => {
    await rider.launch({ ...OFFLINE, location: 'nofix' });
    await rider.chooseEnd('From', 'Northgate');
    await rider.planTo('Southfields');
    await expect(rider.button(/^Fastest.*M1, Catch the /)).toBeVisible();
  });

  test('the map draws a path for each leg', async ({ rider, page }) => {
    await rider.planTo('Northgate');
    await rider.tap(/ 0 changes, .*M1, Catch the /);
    await expect(page.getByLabel('Map of the trip').getByTestId('map-path')).toHaveCount(2);
  });
});
