import { expect, test } from './fixtures';
import type { Rider } from './Rider';

const M1_ALERT = 'Delays after a signal fault at Larkfield';
const R2_ALERT = 'Flooding near Hazelmere';

async function follow(rider: Rider, line: string, stop: string) {
  await rider.openStop(stop);
  await rider.tap(`Follow ${line}`);
  await rider.tap('Back');
}

async function readM1Alert(rider: Rider) {
  await follow(rider, 'M1', 'Northgate');
  await rider.tap('Alerts', 'tab');
  await expect(rider.text(M1_ALERT)).toBeVisible();
}

test.beforeEach(({ rider }) => rider.onboard());

test('with no line followed, Alerts says how to follow one', async ({ rider }) => {
  await rider.tap('Alerts', 'tab');
  await expect(rider.text('Follow a line from any stop to see its alerts here.')).toBeVisible();
});

test('alerts of followed lines are listed newest first', async ({ rider }) => {
  await follow(rider, 'R2', 'Highcombe');
  await follow(rider, 'M1', 'Northgate');
  await rider.tap('Alerts', 'tab');
  await expect(rider.text(M1_ALERT).or(rider.text(R2_ALERT))).toHaveText([M1_ALERT, R2_ALERT]);
});

test('an alert goes when its line is unfollowed', async ({ rider }) => {
  await readM1Alert(rider);
  await rider.tap('Unfollow M1');
  await expect(rider.text(M1_ALERT)).toHaveCount(0);
});

test('with no signal, a stored alert is shown as perhaps outdated', async ({ rider }) => {
  await readM1Alert(rider);
  await rider.launch({ offline: '' });
  await rider.tap('Alerts', 'tab');
  await expect(rider.text(M1_ALERT)).toBeVisible();
  await expect(rider.text(/^Alerts fetched 08:0\d – may be outdated$/)).toBeVisible();
});

test('a stop shows the alerts of its lines', async ({ rider }) => {
  await rider.openStop('Highcombe');
  await rider.tap('Read');
  await expect(rider.text(R2_ALERT)).toBeVisible();
});

test('a stop shows live times where the operator gives them', async ({ rider }) => {
  await rider.openStop('Larkfield');
  await expect(rider.button(/^M1 to .*, live/).first()).toBeVisible();
});
