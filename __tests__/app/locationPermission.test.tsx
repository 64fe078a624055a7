import { launchFresh } from '../support/app';
import { town } from '../support/cities';
import { stations, tap } from '../support/rider';

/** `answer` is what the rider will say when the phone asks. */
async function skipLocationAtWelcome(answer) {
  const phone = await launchFresh(town, {
    location: answer,
    prepare: services => {
      services.locator.hasAsked = false;
      jest.spyOn(services, 'openSystemSettings');
    },
  });
  await tap('Not now');
  await tap('Tinytown');
  return phone;
}

test('a rider who said "Not now" can turn location on from Nearby', async () => {
  await skipLocationAtWelcome('granted');
  await tap('Turn on location');
  expect(stations()[0]).toMatch('Market');
});

test("a rider who has just refused is not sent to the phone's settings", async () => {
  const { openSystemSettings } = await skipLocationAtWelcome('denied');
  await tap('Turn on location');
  expect(openSystemSettings).not.toHaveBeenCalled();
});

test('once the phone no longer asks, Turn on location opens its settings', async () => {
  const { openSystemSettings } = await skipLocationAtWelcome('denied');
  await tap('Turn on location');
  await tap('Turn on location');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
