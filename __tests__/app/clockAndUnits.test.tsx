import { bringBack, launch, restart, sendToBackground } from '../support/app';
import { town } from '../support/cities';
import { choose, openTab, options, pin, planTo, stations } from '../support/rider';

const american = phone => Object.assign(phone.formats, { hourCycle: 12, units: 'miles' });

test("times follow the phone's clock", async () => {
  await launch(town, { prepare: american });
  await planTo('Harbour');
  expect(options()[0]).toMatch(/arrive 8:30\sam/);
});

test("distances follow the phone's units", async () => {
  await launch(town, { prepare: american });
  await pin('Mill');
  expect(stations()[0]).toBe('Mill, 1.9 mi away');
});

test("a change in the phone's settings shows on return to the app", async () => {
  const phone = await launch(town);
  await pin('Mill');
  await sendToBackground();
  american(phone);
  await bringBack();
  expect(stations()[0]).toBe('Mill, 1.9 mi away');
});

test("the rider's choice overrules the phone's, also after a restart", async () => {
  await launch(town, { prepare: american });
  await pin('Mill');
  await openTab('Settings');
  await choose('24 hours');
  await choose('Kilometres');
  await restart();
  expect(stations()[0]).toBe('Mill, 3 km away');
  await planTo('Harbour');
  expect(options()[0]).toMatch('arrive 08:30');
});
