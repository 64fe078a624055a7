import { expect, test } from './fixtures';
import type { Rider } from './Rider';

async function openTripWithOneChange(rider: Rider) {
  await rider.chooseEnd('From', 'Southfields');
  await rider.planTo('Eastwick');
  await rider.tap(/, 1 change, .*M1 then M2/);
}

test.beforeEach(async ({ rider, page }) => {
  // This clock can be moved on. It has to be in place before the page loads.
  await page.clock.install();
  await rider.onboard();
});

test('a mistyped destination is still found', async ({ rider }) => {
  await rider.tap('Plan', 'tab');
  await rider.tap(/^To:/);
  await rider.search('lighthuse', /^Alderport Lighthouse/);
  await expect(rider.button('To: Alderport Lighthouse')).toBeVisible();
});

test('a trip to a typed address ends with the walk to its door', async ({ rider }) => {
  await rider.chooseEnd('From', 'Northgate');
  await rider.tap(/^To:/);
  await rider.search('10 warden st', /^10 Warden Street/);
  await rider.tap('Plan');
  await rider.tap(/^Fastest/);
  await expect(rider.text(/^Walk \d+ min to 10 Warden Street$/)).toBeVisible();
});

test('each of the three labels is on one option', async ({ rider }) => {
  await rider.planTo('Alderport Lighthouse');
  for (const label of [/Fastest/, /Fewest changes/, /Least walking/]) {
    await expect(rider.button(label)).toHaveCount(1);
  }
});

test('every option arrives by the time asked for', async ({ rider }) => {
  await rider.chooseEnd('To', 'Alderport Lighthouse');
  await rider.tap('Arrive by', 'radio');
  await rider.tap(/^Today/);
  await rider.type('2026-10-07 11:00');
  await rider.tap('Plan');

  await expect(rider.button(/^Fastest.* arrive (10:\d\d|11:00)/)).toBeVisible();
  await expect(rider.button(/ arrive (?!09:|10:|11:00)/)).toHaveCount(0);
});

test('a mode that is switched off is left out of the trips', async ({ rider }) => {
  await rider.planTo('Northgate');
  await expect(rider.button(/^Fastest.*M1/)).toBeVisible();
  await rider.tap('Subway', 'switch');
  await expect(rider.button(/^Fastest(?!.*M\d)/)).toBeVisible();
});

test('a trip lists the stops on the way', async ({ rider }) => {
  await openTripWithOneChange(rider);
  for (const stop of ['Orchard Park', 'Southbank', 'Printworks', 'Copperfield']) {
    await expect(rider.text(stop)).toBeVisible();
  }
});

test("a tap at the edge of the sheet's 44 pt handle raises it", async ({ rider, page }) => {
  await openTripWithOneChange(rider);
  const handle = page.getByLabel('Details panel');
  await handle.click({ position: { x: 100, y: 43 } });
  await expect.poll(async () => (await handle.boundingBox())?.y).toBeLessThan(100);
});

test('a change says what to do if it is missed', async ({ rider }) => {
  await openTripWithOneChange(rider);
  await expect(rider.text(/^Take the \d\d:\d\d M2.* later\.$/)).toBeVisible();
});

test('a followed trip warns of the change before the train gets there', async ({ rider, page }) => {
  await rider.launch({ offline: '' });
  await openTripWithOneChange(rider);
  await rider.tap('Follow trip');
  await expect(rider.button('Stop following')).toBeVisible();

  const arrival = await rider
    .text(/^08:\d\dAlderport Central/)
    .first()
    .innerText();
  const minutesToGo = Number(arrival.slice(3, 5));
  await page.clock.fastForward((minutesToGo - 1) * 60_000);
  await expect(rider.text(/^Change at Alderport Central.*M2/)).toBeInViewport();
});

test('a followed trip is on Nearby after a restart', async ({ rider }) => {
  await openTripWithOneChange(rider);
  await rider.tap('Follow trip');
  await expect(rider.button('Stop following')).toBeVisible();
  await rider.launch();
  await expect(rider.button(/^To Eastwick Following/)).toBeVisible();
});

test('with notifications denied, Follow says why the trip is not followed', async ({ rider }) => {
  await rider.launch({ notifications: 'denied' });
  await openTripWithOneChange(rider);
  await rider.tap('Follow trip');
  await expect(rider.heading('Notifications are off')).toBeVisible();
});

test('London has no trip planning', async ({ rider }) => {
  await rider.launch({ at: '51.5067,-0.1428' });
  await rider.tap('Choose a city');
  await rider.tap(/^London/);
  await rider.tap('Plan', 'tab');
  await expect(rider.heading('Trip planning not available in this city')).toBeVisible();
  await expect(rider.button('Plan')).toBeDisabled();
});
