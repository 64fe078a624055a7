import { alteredPackage } from '../../../__tests__/support/alteredPackage';
import { town, townWith } from '../../../__tests__/support/cities';
import { createPhone, holdNext } from '../../../__tests__/support/phone';
import { checksum } from '../../../tools/package/checksum';
import { packageFileName } from '../../api/catalog';
import { isoDay } from '../../transit/time/units';
import { openPackage } from '../package/openPackage';
import { openStores } from '../stores';

const STEPS = [
  ['the download', phone => holdNext(phone.http, 'read')],
  ['the checksum', phone => holdNext(phone.files, 'sha256')],
  ['the check', phone => holdNext(phone.databases, 'open')],
  ['the move', phone => holdNext(phone.files, 'move')],
];

const laterTown = townWith({ firstDay: '2027-01-07' });
let old, update, phone, packages;

const restarted = async () => (await openStores({ ...phone })).packages;

/** The files on the phone, and the first day of the package that opens. */
async function stateOf(store) {
  const {
    timetable: { info },
  } = await openPackage(await store.open(store.installed.get()[0]));
  return { files: [...phone.disk.keys()], firstDay: isoDay(info.firstDay) };
}

const only = ({ entry }) => ({
  files: [`packages/${packageFileName(entry)}`],
  firstDay: entry.firstDay,
});

beforeEach(async () => {
  [old, update] = await Promise.all([town.build(), laterTown.build()]);
  phone = await createPhone({ hosted: [old, update], now: town.now });
  packages = await restarted();
  await packages.download(old.entry);
});

test('an update takes the place of the old file', async () => {
  expect(await packages.download(update.entry)).toBe(true);
  expect(await stateOf(await restarted())).toEqual(only(update));
});

test.each(STEPS)('a failure at %s leaves the old package and nothing else', async (_, hold) => {
  const step = hold(phone);
  const download = packages.download(update.entry);
  await step.reached;
  step.fail(new Error('The disk is full, or the connection is lost'));

  expect(await download).toBe(false);
  expect(await stateOf(packages)).toEqual(only(old));
});

test.each(STEPS)(
  'a kill at %s leaves the old package, and the rest is swept up',
  async (_, hold) => {
    const step = hold(phone);
    void packages.download(update.entry);
    await step.reached;

    const store = await restarted();
    await store.removeStrayFiles();
    expect(await stateOf(store)).toEqual(only(old));
  },
);

test.each([
  ['the list is saved', () => holdNext(phone.keyValues, 'set')],
  ['the old file is deleted', () => holdNext(phone.files, 'remove')],
])('a kill just before %s leaves the new package', async (_, hold) => {
  const step = hold();
  void packages.download(update.entry);
  await step.reached;

  const store = await restarted();
  await store.removeStrayFiles();
  expect(await stateOf(store)).toEqual(only(update));
});

test('a checksum mismatch deletes the partial file', async () => {
  await packages.download({ ...update.entry, sha256: old.entry.sha256 });
  expect(packages.downloads.get().tiny).toMatchObject({ status: 'failed', failure: 'damaged' });
  expect(await stateOf(packages)).toEqual(only(old));
});

test('a file that has the right checksum and does not open is not swapped in', async () => {
  const bytes = Buffer.from('Not a package');
  const entry = { ...update.entry, sha256: checksum(bytes) };
  phone.hosted = [{ entry, bytes }];

  expect(await packages.download(entry)).toBe(false);
  expect(await stateOf(packages)).toEqual(only(old));
});

test.each(['DROP TABLE stops', 'DELETE FROM patterns'])(
  'an update that was published after %s is not swapped in',
  async sql => {
    const faulty = await alteredPackage(laterTown, sql);
    phone.hosted = [faulty];

    expect(await packages.download(faulty.entry)).toBe(false);
    expect(await stateOf(packages)).toEqual(only(old));
  },
);

test('a file that holds other days than its entry says is not swapped in', async () => {
  expect(await packages.download({ ...update.entry, lastDay: '2027-12-31' })).toBe(false);
  expect(await stateOf(packages)).toEqual(only(old));
});

test('an update whose list cannot be saved is found at the next launch', async () => {
  jest.spyOn(phone.keyValues, 'set').mockRejectedValue(new Error('Disk full'));
  await packages.download(update.entry);
  expect(await stateOf(await restarted())).toEqual(only(update));
});

test('two taps make one download', async () => {
  phone.http.requests.length = 0;
  await Promise.all([packages.download(update.entry), packages.download(update.entry)]);
  expect(phone.http.requests).toHaveLength(1);
});

test('a sweep spares a download that is under way', async () => {
  const step = holdNext(phone.files, 'sha256');
  const download = packages.download(update.entry);
  await step.reached;
  await packages.removeStrayFiles();
  step.proceed();
  expect(await download).toBe(true);
});

test('an open file outlasts an update until it is closed', async () => {
  const database = await packages.open(packages.installed.get()[0]);
  await packages.download(update.entry);
  expect(phone.disk.size).toBe(2);

  await database.close();
  expect(await stateOf(packages)).toEqual(only(update));
});

test('an update that is under way does not bring back a removed region', async () => {
  const step = holdNext(phone.http, 'read');
  const download = packages.download(update.entry);
  await step.reached;
  await packages.remove('tiny');
  step.proceed();
  await download;

  expect(packages.installed.get()).toEqual([]);
  expect(phone.disk.size).toBe(0);
});

test('removing a region forgets that its update failed', async () => {
  phone.connectivity.set('offline');
  await packages.download(update.entry);
  await packages.remove('tiny');
  expect(packages.downloads.get().tiny.status).not.toBe('failed');
});

test('a removed file that is open is deleted once it is closed', async () => {
  const database = await packages.open(packages.installed.get()[0]);
  const removal = packages.remove('tiny');
  await packages.removeStrayFiles();
  expect(phone.disk.size).toBe(1);

  void database.close();
  await removal;
  expect(phone.disk.size).toBe(0);
});

test('a download that is canceled and started again is not failed by the first attempt', async () => {
  const first = holdNext(phone.files, 'sha256');
  const canceled = packages.download(update.entry);
  await first.reached;
  packages.downloads.cancel('tiny');
  await packages.download(update.entry);
  first.fail(new Error('Gone'));
  await canceled;

  expect(packages.downloads.get().tiny).toBeUndefined();
  expect(await stateOf(packages)).toEqual(only(update));
});
