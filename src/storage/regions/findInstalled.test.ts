import { town, townWith } from '../../../__tests__/support/cities';
import { createPhone } from '../../../__tests__/support/phone';
import { findInstalled } from './findInstalled';
import { pathOf } from './PackageFiles';

let phone, entry, listed;

const putOnPhone = built => phone.disk.set(pathOf(built.entry), built.bytes);

beforeEach(async () => {
  const built = await town.build();
  phone = await createPhone({ hosted: [], now: town.now });
  putOnPhone(built);
  ({ entry } = built);
  listed = { ...entry, downloadedAt: town.now };
});

test('a listed file is not opened', async () => {
  const open = jest.spyOn(phone.databases, 'open');
  expect(await findInstalled(phone, [listed])).toEqual([listed]);
  expect(open).not.toHaveBeenCalled();
});

test('a file that the list has lost gets its whole entry back', async () => {
  expect(await findInstalled(phone, [])).toMatchObject([entry]);
});

test("an entry without its operators' days gets them from its file", async () => {
  const { operators, ...format1 } = listed;
  expect(await findInstalled(phone, [format1])).toEqual([{ ...format1, operators }]);
});

test('an entry whose file is gone is dropped', async () => {
  phone.disk.clear();
  expect(await findInstalled(phone, [listed])).toEqual([]);
});

test("of a region's two files, the newer counts", async () => {
  putOnPhone(await townWith({ firstDay: '2027-01-07' }).build());
  expect(await findInstalled(phone, [listed])).toMatchObject([{ firstDay: '2027-01-07' }]);
});

test('an unlisted file that is no package is passed over', async () => {
  phone.disk.set('packages/notes.sqlite', Buffer.from('Not a package'));
  expect(await findInstalled(phone, [listed])).toEqual([listed]);
});
