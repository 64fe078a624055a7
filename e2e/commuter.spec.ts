import { PHONE_SCREEN } from './chromium';
import { expect, test } from './fixtures';
import type { Rider } from './Rider';

async function pin(rider: Rider, stop: string) {
  await rider.openStop(stop);
  await rider.tap('Pin stop');
  await expect(rider.button('Unpin stop')).toBeVisible();
  await rider.tap('Back');
}

test.beforeEach(({ rider }) => rider.onboard());

test('the app opens on departures with no taps', async ({ rider }) => {
  await rider.launch();
  await expect(rider.departures('T1').first()).toHaveAttribute('aria-label', /in \d+ minutes/);
});

test('stops are listed by the walk to them', async ({ rider }) => {
  // The sixth is folded, since it adds no line, and is drawn after the first screen.
  await expect(rider.stations().nth(5)).toBeAttached();
  const signs = await rider.stations().allInnerTexts();
  const minutes = signs.map(sign => Number(/(\d+) min\b/.exec(sign)?.[1]));
  expect(minutes).toEqual(minutes.filter(Number.isFinite).sort((a, b) => a - b));
});

test('the Bus chip leaves only buses', async ({ rider }) => {
  await expect(rider.departures('T1').first()).toBeVisible();
  await rider.tap('Bus', 'radio');
  await expect(rider.departures('[MRT]\\d')).toHaveCount(0);
  await expect(rider.departures('\\d+').first()).toBeVisible();
});

test('the chosen chip survives a restart', async ({ rider, page }) => {
  await rider.tap('Subway', 'radio');
  await rider.launch();
  await expect(page.getByRole('radio', { name: 'Subway' })).toBeChecked();
});

test('all four chips fit on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('radio', { name: 'Bus' })).toBeInViewport({ ratio: 1 });
});

test('a pinned stop is on top after a restart', async ({ rider }) => {
  await pin(rider, 'Northgate');
  await rider.launch();
  await expect(rider.stations().first()).toContainText('Northgate');
});

test('pins are reordered by holding and dragging', async ({ rider, page }) => {
  await pin(rider, 'Northgate');
  await pin(rider, 'Eastwick');
  await rider.tap('Edit');

  await rider.button(/^Northgate/).hover();
  await page.mouse.down();
  // The hold itself takes time.
  await page.waitForTimeout(600);
  await page.mouse.move(PHONE_SCREEN.width / 2, PHONE_SCREEN.height / 3, { steps: 20 });
  await page.mouse.up();

  await expect(rider.button(/^Unpin /).first()).toHaveAccessibleName('Unpin Eastwick');
});

test('a double click on Unpin removes one pin', async ({ rider }) => {
  await pin(rider, 'Northgate');
  await pin(rider, 'Eastwick');
  await rider.tap('Edit');
  await rider.button('Unpin Northgate').dblclick({ delay: 40 });
  await expect(rider.button('Undo')).toBeVisible();
  await expect(rider.button(/^Unpin /)).toHaveAccessibleName('Unpin Eastwick');
});

test('a tap on a badge narrows its card and stays on Nearby', async ({ rider }) => {
  await pin(rider, 'Alderport Central');
  await rider.tap('Only M2', 'switch');
  await expect(rider.departures('\\w+').first()).toHaveAttribute('aria-label', /^M2 /);
  await expect(rider.heading('Nearby')).toBeVisible();
});

test('a departure opens the stops of its ride', async ({ rider }) => {
  await rider.openStop('Northgate');
  await rider.tap(/^M1 to Southfields in/);
  await expect(rider.text('Orchard Park')).toBeVisible();
});

test('with location denied, a stop is found by its name', async ({ rider }) => {
  await rider.launch({ location: 'denied' });
  await rider.tap('Search for a stop');
  await rider.search('Eastwick');
  await expect(rider.departures('M2').first()).toBeVisible();
});

test('a saved Home is one tap from a plan after a restart', async ({ rider }) => {
  await rider.tap('Plan', 'tab');
  await rider.tap(/^Set Home/);
  await rider.search('Alderport Lighthouse');
  await expect(rider.button(/^Plan to Home/)).toBeVisible();

  await rider.launch();
  await rider.tap('Plan', 'tab');
  await rider.tap('Plan to Home, Alderport Lighthouse');
  await expect(rider.heading('To Home')).toBeVisible();
  await expect(rider.button(/^Fastest/)).toBeVisible();
});

test('Home and Work are on the first screen of Plan', async ({ rider }) => {
  await rider.tap('Plan', 'tab');
  await expect(rider.button(/^Set Work/)).toBeInViewport({ ratio: 1 });
});
